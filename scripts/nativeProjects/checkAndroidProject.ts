import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import path from "node:path";

import { AndroidConfig } from "expo/config-plugins";

import {
  type AndroidLibrary,
  listAndroidLibraries,
} from "./listAndroidLibraries";

type Manifest = AndroidConfig.Manifest.AndroidManifest;
type ManifestElement = { $: { "android:name": string; "tools:node"?: string } };

const {
  getMainActivityOrThrow,
  getMainApplicationOrThrow,
  readAndroidManifestAsync,
} = AndroidConfig.Manifest;

const IOS_ONLY_PACKAGES = [
  "@expo/ui",
  "expo-widgets",
  "react-native-cloud-storage",
];
const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WAKE_LOCK",
];
/** Declared by androidx.biometric and androidx.work, whose manifests are not in node_modules. */
const MAVEN_PERMISSIONS = [
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "FOREGROUND_SERVICE",
  "RECEIVE_BOOT_COMPLETED",
  "WAKE_LOCK",
];
const ASYNC_STORAGE_RULE = '<include domain="database" path="RKStorage"/>';

function getSimpleName(element: ManifestElement): string {
  return element.$["android:name"].replace(/.*\./, "");
}

function isRemoval(element: ManifestElement): boolean {
  return element.$["tools:node"] === "remove";
}

function getPermissions({ manifest }: Manifest): ManifestElement[] {
  return manifest["uses-permission"] ?? [];
}

function checkLibraries(libraries: AndroidLibrary[]): void {
  for (const { packageName } of libraries) {
    assert(
      !IOS_ONLY_PACKAGES.includes(packageName),
      `expo.autolinking.android.exclude in package.json must list ${packageName}`,
    );
  }
}

async function checkPermissions(
  appManifest: Manifest,
  libraries: AndroidLibrary[],
): Promise<void> {
  const libraryManifests = await Promise.all(
    libraries
      .map(({ sourceDirectory }) =>
        path.join(sourceDirectory, "src/main/AndroidManifest.xml"),
      )
      .filter(existsSync)
      .map(readAndroidManifestAsync),
  );
  const permissions = new Set([
    ...[appManifest, ...libraryManifests]
      .flatMap(getPermissions)
      .map(getSimpleName),
    ...MAVEN_PERMISSIONS,
  ]);
  for (const removal of getPermissions(appManifest).filter(isRemoval)) {
    permissions.delete(getSimpleName(removal));
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

function checkAppLinks(manifest: Manifest, serverHost: string): void {
  const intentFilters = getMainActivityOrThrow(manifest)["intent-filter"] ?? [];
  const verifiedLinks = intentFilters
    .filter((filter) => filter.$?.["android:autoVerify"] === "true")
    .flatMap((filter) => filter.data ?? [])
    .map((element) => ({ ...element.$ }));
  assert.deepEqual(verifiedLinks, [
    {
      "android:scheme": "https",
      "android:host": serverHost,
      "android:pathPrefix": "/i/",
    },
  ]);
}

function checkMlKitMetrics(manifest: Manifest): void {
  const { service = [], receiver = [] } = getMainApplicationOrThrow(manifest);
  assert.deepEqual(
    [...service, ...receiver].filter(isRemoval).map(getSimpleName),
    [
      "TransportBackendDiscovery",
      "JobInfoSchedulerService",
      "AlarmManagerSchedulerBroadcastReceiver",
    ],
  );
}

function checkBackupRules(manifest: Manifest, mainDirectory: string): void {
  const attributes = getMainApplicationOrThrow(manifest).$;

  function readResource(attribute: string): string {
    const filePath = `${attributes[attribute]}.xml`.replace("@", "res/");
    const xml = readFileSync(path.join(mainDirectory, filePath), "utf8");
    return xml.replace(/>\s+</g, "><");
  }

  assert.equal(attributes["android:allowBackup"], "true");
  assert.equal(
    readResource("android:fullBackupContent"),
    `<full-backup-content>${ASYNC_STORAGE_RULE}</full-backup-content>`,
  );
  assert.equal(
    readResource("android:dataExtractionRules"),
    "<data-extraction-rules>" +
      `<cloud-backup>${ASYNC_STORAGE_RULE}</cloud-backup>` +
      `<device-transfer>${ASYNC_STORAGE_RULE}</device-transfer>` +
      "</data-extraction-rules>",
  );
}

function checkLayoutDirection(mainDirectory: string): void {
  assert.match(
    readFileSync(path.join(mainDirectory, "res/values/strings.xml"), "utf8"),
    /name="ExpoLocalization_supportsRTL"[^>]*>false</,
  );
}

function checkAsyncStorageSize(projectDirectory: string): void {
  assert.match(
    readFileSync(
      path.join(projectDirectory, "android/gradle.properties"),
      "utf8",
    ),
    /^AsyncStorage_db_size_in_MB=256$/m,
  );
}

export async function checkAndroidProject(
  projectDirectory: string,
  serverHost: string,
): Promise<void> {
  const mainDirectory = path.join(projectDirectory, "android/app/src/main");
  const manifest = await readAndroidManifestAsync(
    path.join(mainDirectory, "AndroidManifest.xml"),
  );
  const libraries = listAndroidLibraries();
  checkLibraries(libraries);
  await checkPermissions(manifest, libraries);
  checkAppLinks(manifest, serverHost);
  checkMlKitMetrics(manifest);
  checkBackupRules(manifest, mainDirectory);
  checkLayoutDirection(mainDirectory);
  checkAsyncStorageSize(projectDirectory);
}
