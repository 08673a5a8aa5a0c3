const { IOSConfig, withXcodeProject } = require("expo/config-plugins");

const WIDGET_TARGET = "ExpoWidgetsTarget";

/**
 * Adds the app's privacy manifest to the widget extension, which reads UserDefaults.
 * App Store Connect checks each bundle for one (ITMS-91053), and expo-widgets adds none.
 *
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = function withWidgetPrivacyManifest(config) {
  return withXcodeProject(config, (projectConfig) => {
    const project = projectConfig.modResults;
    const [targetUuid, target] = IOSConfig.Target.findNativeTargetByName(
      project,
      WIDGET_TARGET,
    );
    if (!target.buildPhases.some(({ comment }) => comment === "Resources")) {
      project.addBuildPhase(
        [],
        "PBXResourcesBuildPhase",
        "Resources",
        targetUuid,
      );
    }
    IOSConfig.XcodeUtils.addResourceFileToGroup({
      filepath: `../${projectConfig.modRequest.projectName}/PrivacyInfo.xcprivacy`,
      groupName: WIDGET_TARGET,
      isBuildFile: true,
      project,
      targetUuid,
    });
    return projectConfig;
  });
};
