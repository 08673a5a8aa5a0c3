import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.punnet";
const ICLOUD_CONTAINER_ID = `iCloud.${APPLICATION_ID}`;
const BRAND_COLOR = "#1B6B47";
/** Both stores require a greater value for each upload. */
const BUILD_NUMBER = 1;

/** App links are verified on the default port and at the host's root, so `apiUrl` can have no port or path. */
function parseServerHost(apiUrl = ""): string {
  const url = URL.canParse(apiUrl) ? new URL(apiUrl) : undefined;
  if (!url || apiUrl !== `https://${url.hostname}`) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be the server's HTTPS origin, such as https://punnet.example, with no port, path or trailing slash. Received "${apiUrl}". See docs/release.md.`,
    );
  }
  return url.hostname;
}

const serverHost = parseServerHost(process.env.EXPO_PUBLIC_API_URL);

const config: ExpoConfig = {
  name: "Punnet",
  slug: "punnet",
  scheme: "punnet",
  version: "1.0.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID,
    usesAppleSignIn: true,
    associatedDomains: [`applinks:${serverHost}`],
    // The container stays empty. Without one, `ubiquityIdentityToken` is nil even for a signed-in user.
    // The plugin of react-native-cloud-storage would also make it public in iCloud Drive.
    entitlements: {
      "com.apple.developer.icloud-container-environment": "Production",
      "com.apple.developer.icloud-container-identifiers": [ICLOUD_CONTAINER_ID],
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": [
        ICLOUD_CONTAINER_ID,
      ],
      "com.apple.developer.ubiquity-kvstore-identifier":
        "$(TeamIdentifierPrefix)$(CFBundleIdentifier)",
    },
    config: { usesNonExemptEncryption: false },
    privacyManifests: {
      NSPrivacyTracking: false,
      // What the server stores about a person who shares a list.
      NSPrivacyCollectedDataTypes: [
        "NSPrivacyCollectedDataTypeUserID",
        "NSPrivacyCollectedDataTypeName",
        "NSPrivacyCollectedDataTypeOtherUserContent",
      ].map((dataType) => ({
        NSPrivacyCollectedDataType: dataType,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: [
          "NSPrivacyCollectedDataTypePurposeAppFunctionality",
        ],
      })),
      // expo-widgets uses the app group's UserDefaults and has no manifest of its own.
      NSPrivacyAccessedAPITypes: [
        {
          NSPrivacyAccessedAPIType: "NSPrivacyAccessedAPICategoryUserDefaults",
          NSPrivacyAccessedAPITypeReasons: ["1C8F.1"],
        },
      ],
    },
    // AsyncStorage holds the user's lists, so device backups must include it.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: BUILD_NUMBER,
    intentFilters: [
      {
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host: serverHost, pathPrefix: "/i/" }],
      },
    ],
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.ACCESS_WIFI_STATE",
      "android.permission.FOREGROUND_SERVICE",
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    // Mods run in reverse order, so these two must be first to see the others' output.
    "./plugins/withoutUnusedCapabilities",
    "./plugins/withWidgetPrivacyManifest",
    [
      "expo-camera",
      {
        cameraPermission:
          "Punnet uses the camera only to read barcodes. No pictures are saved or sent.",
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 128,
        backgroundColor: "#F7F4EC",
        dark: { backgroundColor: "#0E1411" },
      },
    ],
    [
      "expo-widgets",
      {
        bundleIdentifier: `${APPLICATION_ID}.widgets`,
        groupIdentifier: `group.${APPLICATION_ID}`,
        widgets: [
          {
            name: "HomeWidget",
            displayName: "Shopping list",
            description: "See what is left to buy, store by store.",
            ios: {
              supportedFamilies: ["systemSmall", "systemMedium", "systemLarge"],
              contentMarginsDisabled: true,
            },
          },
          {
            name: "LockWidget",
            displayName: "List progress",
            description: "See how much of your list is done.",
            ios: { supportedFamilies: ["accessoryCircular"] },
          },
        ],
      },
    ],
    [
      "expo-secure-store",
      { faceIDPermission: false, configureAndroidBackup: false },
    ],
    "expo-apple-authentication",
    "expo-background-task",
    "expo-font",
    "expo-image",
    // The app is in English and its icons do not mirror. Android would otherwise mirror its layout.
    ["expo-localization", { supportsRTL: false }],
    "./plugins/withAsyncStorageSize",
    "./plugins/withBackupRules",
    "./plugins/withoutMlKitMetrics",
  ],
  // Open Food Facts receives `contact` in the User-Agent header.
  extra: { contact: process.env.PUNNET_CONTACT || APPLICATION_ID },
  experiments: { reactCompiler: true },
};

export default config;
