import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, renameSync } from "node:fs";
import path from "node:path";
import { type Context, createContext, runInContext } from "node:vm";

import type { WidgetEnvironment } from "expo-widgets";

export type WidgetModifier = { $type: string; [parameter: string]: unknown };

export type WidgetNode = {
  type: string;
  props: {
    text?: string;
    value?: number;
    modifiers?: WidgetModifier[];
    children?: WidgetNode | (WidgetNode | false | null)[];
  };
};

const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

let runtimeContext: Context | undefined;

/** Runs the command of expo-widgets' `build-bundle.mjs`, which itself always writes into node_modules. */
function buildBundle(bundlePath: string) {
  // Jest workers can build concurrently, so each writes its own file and renames it.
  const temporaryPath = `${bundlePath}.${process.pid}`;
  execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export:embed",
      ...["--platform", "ios", "--dev", "false", "--skip-server"],
      ...["--entry-file", require.resolve("expo-widgets/bundle/index.ts")],
      ...["--bundle-output", temporaryPath],
    ],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: "pipe",
      env: {
        ...process.env,
        NODE_ENV: "production",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OVERRIDE_METRO_CONFIG:
          require.resolve("expo-widgets/metro.config.js"),
        EXPO_PUBLIC_API_URL: "https://punnet.example",
      },
    },
  );
  renameSync(temporaryPath, bundlePath);
}

/** The bundle is cached in .expo/ until package-lock.json changes. */
function loadRuntime() {
  const lockFileHash = createHash("sha256")
    .update(readFileSync(path.join(PROJECT_DIRECTORY, "package-lock.json")))
    .digest("hex");
  const bundlePath = path.join(
    PROJECT_DIRECTORY,
    `.expo/widget-runtime/${lockFileHash}.bundle`,
  );
  if (!existsSync(bundlePath)) buildBundle(bundlePath);

  const context = createContext();
  runInContext(readFileSync(bundlePath, "utf8"), context);
  return context;
}

/** Returns the view tree that the widget extension would receive. Babel has compiled `layout` to a string. */
export function evaluateLayout(
  layout: unknown,
  props: object,
  environment: Partial<WidgetEnvironment>,
): WidgetNode {
  runtimeContext ??= loadRuntime();
  runtimeContext.__expoWidgetLayout = runInContext(
    `(${layout})`,
    runtimeContext,
  );
  return runtimeContext.__expoWidgetRender(props, environment);
}
