const { AndroidConfig } = require("expo/config-plugins");

/** Android caps AsyncStorage at 6 MB, which is four full sheets. */
module.exports =
  AndroidConfig.BuildProperties.createBuildGradlePropsConfigPlugin(
    [{ propName: "AsyncStorage_db_size_in_MB", propValueGetter: () => "1024" }],
    "withLargeStorage",
  );
