const { withXcodeProject } = require('expo/config-plugins');
const androidPlugin = require('expo-notifications/plugin/build/withNotificationsAndroid');
const iosPlugin = require('expo-notifications/plugin/build/withNotificationsIOS');

/** Gives each platform its own notification sounds. The library's `sounds` list goes to both. */
module.exports = (config, { android, ios }) =>
  withXcodeProject(androidPlugin.withNotificationSounds(config, { sounds: android }), (mod) => {
    const { projectRoot, projectName } = mod.modRequest;
    iosPlugin.setNotificationSounds(projectRoot, {
      sounds: ios,
      project: mod.modResults,
      projectName,
    });
    return mod;
  });
