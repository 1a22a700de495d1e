const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
  withPlugins,
} = require('expo/config-plugins');

const { colors } = require('../theme.config');

const COLOR_NAME = 'colorAccent';

function createColorAction(value) {
  return (modConfig) => {
    modConfig.modResults = AndroidConfig.Colors.assignColorValue(modConfig.modResults, {
      name: COLOR_NAME,
      value,
    });
    return modConfig;
  };
}

function assignThemeAttribute(modConfig) {
  modConfig.modResults = AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
    add: true,
    parent: AndroidConfig.Styles.getAppThemeGroup(),
    name: COLOR_NAME,
    value: `@color/${COLOR_NAME}`,
  });
  return modConfig;
}

/** Replaces AppCompat's teal in Android's date and time dialogs, cursor and selection handles. */
module.exports = function withAccentColor(config) {
  const { light, dark } = colors['accent-content'];
  return withPlugins(config, [
    [withAndroidColors, createColorAction(light)],
    [withAndroidColorsNight, createColorAction(dark)],
    [withAndroidStyles, assignThemeAttribute],
  ]);
};
