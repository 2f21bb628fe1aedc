const { withGradleProperties, AndroidConfig } = require("expo/config-plugins");

/** Android's AsyncStorage stops at 6 MB unless told otherwise, and a lifetime of hunts is more. */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(gradle.modResults, "AsyncStorage_db_size_in_MB", "512");
    return gradle;
  });
