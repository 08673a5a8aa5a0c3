import { execFileSync } from "node:child_process";

import type { LaunchOptions } from "@playwright/test";

export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8090);
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function createLaunchOptions(
  extraArguments: string[] = [],
): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ??
      execFileSync("which", ["chromium"], { encoding: "utf8" }).trim(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--disable-sync",
      "--disable-background-networking",
      "--disable-component-update",
      ...extraArguments,
    ],
  };
}
