const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

/**
 * Stops Android from recreating the activity when the system text size changes. Recreation discards
 * unsaved forms, and leaves Expo's photo and directory pickers unregistered until the process ends.
 */
module.exports = function withFontScaleChanges(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { $: attributes } = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults);
    const handledChanges = new Set(attributes['android:configChanges'].split('|')).add('fontScale');
    attributes['android:configChanges'] = [...handledChanges].join('|');
    return modConfig;
  });
};
