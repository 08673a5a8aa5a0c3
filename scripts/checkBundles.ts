import assert from "node:assert/strict";
import { readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";

const OUTPUT_DIRECTORY = "dist/production";
const BUNDLE_DIRECTORY = path.join(OUTPUT_DIRECTORY, "_expo/static/js");
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e)\/|\.test\.tsx?$/;

type ExportedFiles = { bundle: string; assets: { path: string }[] };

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

function readExportedFiles(platform: string): ExportedFiles {
  const metadataPath = path.join(OUTPUT_DIRECTORY, "metadata.json");
  return JSON.parse(readFileSync(metadataPath, "utf8")).fileMetadata[platform];
}

function formatTotalSize(relativePaths: string[]): string {
  let byteCount = 0;
  for (const relativePath of new Set(relativePaths))
    byteCount += statSync(path.join(OUTPUT_DIRECTORY, relativePath)).size;
  return `${(byteCount / 1e6).toFixed(2)} MB`;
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

  const { bundle, assets } = readExportedFiles(platform);
  const assetSize = formatTotalSize(assets.map((asset) => asset.path));
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of Hermes bytecode, ${assetSize} of fonts and images`,
  );
}
