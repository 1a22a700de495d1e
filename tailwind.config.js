const { colors, fontFamilies, typography, radius } = require('./theme.config');

const mapValues = (object, transform) =>
  Object.fromEntries(Object.entries(object).map(([name, value]) => [name, transform(value, name)]));

module.exports = {
  content: { relative: true, files: ['./{app,components}/**/*.{ts,tsx}'] },
  // No class uses `dark:`. In the default mode, nativewind throws when the preview loads its styles.
  darkMode: 'class',
  presets: [require('nativewind/preset')],
  theme: {
    extend: {
      // ThemeScope sets the variables.
      colors: mapValues(colors, (_, name) => `var(--color-${name})`),
      fontFamily: fontFamilies,
      fontSize: mapValues(typography, ({ size, lineHeight }) => [`${size}px`, `${lineHeight}px`]),
      borderRadius: mapValues(radius, (value) => `${value}px`),
    },
  },
};
