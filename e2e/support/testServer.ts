import { type ChildProcess, execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";
import { createInterface } from "node:readline";
import type { Readable } from "node:stream";

import { expect } from "@playwright/test";

const SERVER_DIRECTORY = path.resolve("server");
const START_TIMEOUT_MS = 60_000;

export type TestServer = {
  url: string;
  /** Does nothing while the process runs. */
  startProcess: () => Promise<void>;
  killProcess: () => Promise<void>;
  /** Kills the process and drops its database. */
  releaseResources: () => Promise<void>;
};

async function readEnvironment(
  output: Readable,
): Promise<Record<string, string>> {
  for await (const line of createInterface(output)) return JSON.parse(line);
  throw new Error(
    "No test database was created. Start PostgreSQL or set DATABASE_URL.",
  );
}

/** Prepares the server's dev entry on a free loopback port, with a temporary database. */
export async function createTestServer(): Promise<TestServer> {
  const pythonPath = execFileSync("poetry", ["env", "info", "--executable"], {
    cwd: SERVER_DIRECTORY,
    encoding: "utf8",
  }).trim();
  const databaseProcess = spawn(
    pythonPath,
    [path.join(__dirname, "reserve_database.py")],
    {
      env: { ...process.env, PYTHONPATH: SERVER_DIRECTORY },
      stdio: ["pipe", "pipe", "inherit"],
    },
  );
  const environment = await readEnvironment(databaseProcess.stdout);
  const url = `http://${environment.HOST}:${environment.PORT}`;
  let serverProcess: ChildProcess | undefined;

  async function startProcess(): Promise<void> {
    serverProcess ??= spawn(pythonPath, ["-m", "dev"], {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, ...environment },
      stdio: "ignore",
    });
    await expect(async () => {
      expect((await fetch(`${url}/health`)).status).toBe(200);
    }).toPass({ timeout: START_TIMEOUT_MS, intervals: [200] });
  }

  async function killProcess(): Promise<void> {
    if (serverProcess?.kill("SIGKILL")) await once(serverProcess, "exit");
    serverProcess = undefined;
  }

  async function releaseResources(): Promise<void> {
    await killProcess();
    databaseProcess.stdin.end();
    await once(databaseProcess, "exit");
  }

  return { url, startProcess, killProcess, releaseResources };
}
