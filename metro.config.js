const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

if (!process.env.API_BASE_URL) {
  throw new Error('Set API_BASE_URL to the server URL, for example https://api.example.com.');
}

module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: './global.css',
  // Tailwind's spacing scale assumes 16; the native default is 14.
  inlineRem: 16,
});
