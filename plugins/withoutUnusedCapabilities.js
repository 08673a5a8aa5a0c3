const {
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
} = require("expo/config-plugins");

/** expo-widgets adds this entitlement even when `enablePushNotifications` is false. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (plistConfig) => {
    delete plistConfig.modResults["aps-environment"];
    return plistConfig;
  });
}

/** expo-widgets always declares Live Activities. */
function withoutLiveActivities(config) {
  return withInfoPlist(config, (plistConfig) => {
    delete plistConfig.modResults.NSSupportsLiveActivities;
    delete plistConfig.modResults.NSSupportsLiveActivitiesFrequentUpdates;
    return plistConfig;
  });
}

/** expo-task-manager adds the `fetch` mode, but expo-background-task uses only `processing`. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (plistConfig) => {
    const infoPlist = plistConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter(
      (mode) => mode !== "fetch",
    );
    return plistConfig;
  });
}

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = function withoutUnusedCapabilities(config) {
  return withPlugins(config, [
    withoutPushEntitlement,
    withoutLiveActivities,
    withoutBackgroundFetch,
  ]);
};
