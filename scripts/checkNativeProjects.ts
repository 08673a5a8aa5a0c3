import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import { cpSync, mkdtempSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { checkAndroidProject } from "./nativeProjects/checkAndroidProject";
import { checkIosProject } from "./nativeProjects/checkIosProject";

const SERVER_HOST = "lists.example";
const PREBUILD_INPUTS = ["app.config.ts", "package.json", "assets", "plugins"];
const INVALID_API_URLS = [
  undefined,
  `http://${SERVER_HOST}`,
  `https://${SERVER_HOST}/api`,
];

function copyProject(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(
    path.resolve("node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
}

function runPrebuild(
  projectDirectory: string,
  apiUrl: string | undefined,
): void {
  execSync("npx expo prebuild --no-install", {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_PUBLIC_API_URL: apiUrl },
    stdio: "pipe",
  });
}

async function checkNativeProjects(): Promise<void> {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), "punnet-prebuild-"));
  try {
    copyProject(projectDirectory);
    for (const apiUrl of INVALID_API_URLS) {
      assert.throws(
        () => runPrebuild(projectDirectory, apiUrl),
        /EXPO_PUBLIC_API_URL must be the server's HTTPS origin/,
      );
    }
    console.log("config: a missing or invalid server address fails the build");

    runPrebuild(projectDirectory, `https://${SERVER_HOST}`);
    checkIosProject(projectDirectory, SERVER_HOST);
    console.log(
      "ios: entitlements, Info.plist, privacy manifest and widget target are correct",
    );
    await checkAndroidProject(projectDirectory, SERVER_HOST);
    console.log(
      "android: libraries, manifest, resources and Gradle properties are correct",
    );
  } finally {
    rmSync(projectDirectory, { recursive: true });
  }
}

void checkNativeProjects();
