const { withEntitlementsPlist, withInfoPlist } = require("expo/config-plugins");

/**
 * expo-widgets always asks for push and Live Activities. List this before it:
 * the plugin that is listed first has the last word.
 */
module.exports = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults["aps-environment"];
      return mod;
    }),
    (mod) => {
      delete mod.modResults.NSSupportsLiveActivities;
      delete mod.modResults.NSSupportsLiveActivitiesFrequentUpdates;
      return mod;
    },
  );
