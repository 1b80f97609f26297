const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const STORAGE_LIMIT_MB = 200;

/**
 * Raises AsyncStorage's total size from 6 MB, which about 200 long translations would fill.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withAndroidStorageLimit(config) {
  return withGradleProperties(config, (gradleConfig) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_LIMIT_MB),
    );
    return gradleConfig;
  });
};
