const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

/** AsyncStorage refuses writes beyond 6 MB on Android, which a long review history outgrows. */
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (mod) => {
    mod.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
