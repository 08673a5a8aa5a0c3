const { AndroidConfig, withGradleProperties } = require("expo/config-plugins");

const DATABASE_SIZE_MB = 256;

/**
 * Raises AsyncStorage's total size on Android. Its default of 6 MB holds about
 * seven full lists.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults =
      AndroidConfig.BuildProperties.updateAndroidBuildProperty(
        gradleConfig.modResults,
        "AsyncStorage_db_size_in_MB",
        String(DATABASE_SIZE_MB),
      );
    return gradleConfig;
  });
};
