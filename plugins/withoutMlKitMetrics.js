const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const RUNTIME_PACKAGE = "com.google.android.datatransport.runtime";
const COMPONENTS = {
  service: [
    "backends.TransportBackendDiscovery",
    "scheduling.jobscheduling.JobInfoSchedulerService",
  ],
  receiver: ["scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver"],
};

/**
 * Removes the components that upload the usage metrics of Google ML Kit, which
 * expo-camera links. No setting disables them.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withoutMlKitMetrics(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
      manifestConfig.modResults,
    );
    const application =
      AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [tag, classNames] of Object.entries(COMPONENTS)) {
      const otherElements = (application[tag] ?? []).filter(
        (element) => !element.$["android:name"].startsWith(RUNTIME_PACKAGE),
      );
      const removals = classNames.map((className) => ({
        $: {
          "android:name": `${RUNTIME_PACKAGE}.${className}`,
          "tools:node": "remove",
        },
      }));
      application[tag] = [...otherElements, ...removals];
    }
    return manifestConfig;
  });
};
