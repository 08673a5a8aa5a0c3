import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import plist from "@expo/plist";
import { IOSConfig } from "expo/config-plugins";

const WIDGET_TARGET = "ExpoWidgetsTarget";
const PRIVACY_MANIFEST_PATH = "Punnet/PrivacyInfo.xcprivacy";
const ICLOUD_CONTAINER_ID = "iCloud.app.punnet";
const APP_GROUP_ID = "group.app.punnet";
const APP_GROUP_ENTITLEMENT = {
  "com.apple.security.application-groups": [APP_GROUP_ID],
};

function readIosFile(projectDirectory: string, filePath: string): string {
  return readFileSync(path.join(projectDirectory, "ios", filePath), "utf8");
}

function readPlist(
  projectDirectory: string,
  filePath: string,
): Record<string, unknown> {
  return { ...plist.parse(readIosFile(projectDirectory, filePath)) };
}

function checkEntitlements(projectDirectory: string, serverHost: string): void {
  assert.deepEqual(readPlist(projectDirectory, "Punnet/Punnet.entitlements"), {
    ...APP_GROUP_ENTITLEMENT,
    "com.apple.developer.applesignin": ["Default"],
    "com.apple.developer.associated-domains": [`applinks:${serverHost}`],
    "com.apple.developer.icloud-container-environment": "Production",
    "com.apple.developer.icloud-container-identifiers": [ICLOUD_CONTAINER_ID],
    "com.apple.developer.icloud-services": ["CloudDocuments"],
    "com.apple.developer.ubiquity-container-identifiers": [ICLOUD_CONTAINER_ID],
    "com.apple.developer.ubiquity-kvstore-identifier":
      "$(TeamIdentifierPrefix)$(CFBundleIdentifier)",
  });
  assert.deepEqual(
    readPlist(
      projectDirectory,
      `${WIDGET_TARGET}/${WIDGET_TARGET}.entitlements`,
    ),
    APP_GROUP_ENTITLEMENT,
  );
}

function checkInfoPlist(projectDirectory: string): void {
  const infoPlist = readPlist(projectDirectory, "Punnet/Info.plist");
  assert.deepEqual(
    Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription")),
    ["NSCameraUsageDescription"],
  );
  assert.deepEqual(infoPlist.UIBackgroundModes, ["processing"]);
  assert.deepEqual(infoPlist.BGTaskSchedulerPermittedIdentifiers, [
    "com.expo.modules.backgroundtask.processing",
  ]);
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  assert.equal(infoPlist.ExpoWidgetsAppGroupIdentifier, APP_GROUP_ID);
  assert.equal(infoPlist.NSSupportsLiveActivities, undefined);
  assert.equal(infoPlist.NSUbiquitousContainers, undefined);
}

function checkWidgetTarget(projectDirectory: string): void {
  assert.equal(
    IOSConfig.BundleIdentifier.getBundleIdentifierFromPbxproj(
      projectDirectory,
      { targetName: WIDGET_TARGET },
    ),
    "app.punnet.widgets",
  );
  assert.match(
    readIosFile(projectDirectory, `${WIDGET_TARGET}/HomeWidget.swift`),
    /\[\.systemSmall, \.systemMedium, \.systemLarge\]\)\s+\.contentMarginsDisabled/,
  );
  assert.match(
    readIosFile(projectDirectory, `${WIDGET_TARGET}/LockWidget.swift`),
    /\[\.accessoryCircular\]/,
  );
}

function checkPrivacyManifest(projectDirectory: string): void {
  const { NSPrivacyCollectedDataTypes } = plist.parse(
    readIosFile(projectDirectory, PRIVACY_MANIFEST_PATH),
  );
  assert.deepEqual(
    NSPrivacyCollectedDataTypes.map(
      (entry: Record<string, unknown>) => entry.NSPrivacyCollectedDataType,
    ),
    [
      "NSPrivacyCollectedDataTypeUserID",
      "NSPrivacyCollectedDataTypeName",
      "NSPrivacyCollectedDataTypeOtherUserContent",
    ],
  );
}

function checkWidgetResources(projectDirectory: string): void {
  const project = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const [targetUuid] = IOSConfig.Target.findNativeTargetByName(
    project,
    WIDGET_TARGET,
  );
  const { files } = project.pbxResourcesBuildPhaseObj(targetUuid);
  const filePaths = files.map(({ value }: { value: string }) => {
    const { fileRef } = project.pbxBuildFileSection()[value];
    return project.pbxFileReferenceSection()[fileRef].path;
  });
  assert.deepEqual(filePaths, [`"../${PRIVACY_MANIFEST_PATH}"`]);
}

export function checkIosProject(
  projectDirectory: string,
  serverHost: string,
): void {
  checkEntitlements(projectDirectory, serverHost);
  checkInfoPlist(projectDirectory);
  checkPrivacyManifest(projectDirectory);
  checkWidgetTarget(projectDirectory);
  checkWidgetResources(projectDirectory);
}
