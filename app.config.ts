import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "app.punnet";
const BRAND_COLOR = "#1B6B47";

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
    // AsyncStorage holds the user's lists, so device backups must include it.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APPLICATION_ID,
    blockedPermissions: [
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.WRITE_EXTERNAL_STORAGE",
      "android.permission.SYSTEM_ALERT_WINDOW",
    ],
    adaptiveIcon: {
      foregroundImage: "./assets/adaptive-icon.png",
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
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
    "expo-font",
    "expo-image",
    "expo-localization",
    "./plugins/withAsyncStorageSize",
    "./plugins/withoutMlKitMetrics",
  ],
  // Open Food Facts receives `contact` in the User-Agent header.
  extra: { contact: process.env.PUNNET_CONTACT ?? APPLICATION_ID },
  experiments: { reactCompiler: true },
};

export default config;
