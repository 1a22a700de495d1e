const { cp } = require('node:fs/promises');
const { join } = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

/** Android draws only the silhouette of a status bar icon, so the launcher icon would be a disc. */
module.exports = function withNotificationIcon(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      await cp(
        join(projectRoot, 'assets/notification-icon.xml'),
        join(platformProjectRoot, 'app/src/main/res/drawable/notification_icon.xml'),
      );
      return modConfig;
    },
  ]);
};
