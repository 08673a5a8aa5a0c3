import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const BUNDLE_DIRECTORY = "dist/production/_expo/static/js";
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|\.test\.tsx?$/;

function readBundledSources(platform: string): string[] {
  const directory = path.join(BUNDLE_DIRECTORY, platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap(
      (fileName) =>
        JSON.parse(readFileSync(path.join(directory, fileName), "utf8"))
          .sources,
    );
}

for (const platform of ["ios", "android"]) {
  const sources = readBundledSources(platform);
  assert(
    sources.includes("/index.ts"),
    `The ${platform} source map does not list /index.ts`,
  );
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
  console.log(
    `${platform}: ${sources.length} modules, none from dev/, test/ or e2e/`,
  );
}
