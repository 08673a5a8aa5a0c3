import { execSync } from "node:child_process";

export type AndroidLibrary = { packageName: string; sourceDirectory: string };

type ExpoModules = {
  modules: { packageName: string; projects: { sourceDir: string }[] }[];
};

type ReactNativeConfig = {
  dependencies: Record<
    string,
    { platforms: { android: { sourceDir: string } } }
  >;
};

function runAutolinking<Output>(command: string): Output {
  return JSON.parse(
    execSync(
      `npx expo-modules-autolinking ${command} --platform android --json`,
      { encoding: "utf8" },
    ),
  );
}

/** Returns the Expo modules and React Native libraries that Gradle would autolink. */
export function listAndroidLibraries(): AndroidLibrary[] {
  const { modules } = runAutolinking<ExpoModules>("resolve");
  const { dependencies } = runAutolinking<ReactNativeConfig>(
    "react-native-config",
  );
  return [
    ...modules.flatMap(({ packageName, projects }) =>
      projects.map(({ sourceDir }) => ({
        packageName,
        sourceDirectory: sourceDir,
      })),
    ),
    ...Object.entries(dependencies).map(([packageName, { platforms }]) => ({
      packageName,
      sourceDirectory: platforms.android.sourceDir,
    })),
  ];
}
