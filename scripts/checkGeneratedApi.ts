import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";

const GENERATED_DIRECTORY = "src/api/backend/generated";

function readGeneratedFiles(): string {
  const clientPaths = readdirSync(GENERATED_DIRECTORY, {
    recursive: true,
    withFileTypes: true,
  })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
  return ["server/openapi.json", ...clientPaths.sort()]
    .map((filePath) => filePath + readFileSync(filePath, "utf8"))
    .join("");
}

const previousContent = readGeneratedFiles();
execSync("npm run generate:api", { stdio: "inherit" });
if (readGeneratedFiles() !== previousContent) {
  throw new Error(
    `server/openapi.json or ${GENERATED_DIRECTORY} was stale. Commit the regenerated files.`,
  );
}
