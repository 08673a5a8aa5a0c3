import { randomUUID } from "node:crypto";

import type { BrowserContext, Page } from "@playwright/test";

import { expect, test as baseTest, watchForFaults } from "./fixtures";
import { createTestServer, type TestServer } from "./testServer";

/** Gives `context` an account of its own on `server`, which outlives each test. */
async function connectToServer(
  context: BrowserContext,
  server: TestServer,
): Promise<void> {
  await server.startProcess();
  await context.addInitScript((url) => {
    if (location.protocol === "http:")
      localStorage.setItem("punnet-dev:serverUrl", url);
  }, server.url);

  const accountPrefix = randomUUID();
  await context.route(`${server.url}/sessions`, (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace("test:", `test:${accountPrefix}-`),
    }),
  );
}

/** `page` and `partnerPage` are two phones on the real server. */
export const test = baseTest.extend<
  { partnerPage: Page },
  { server: TestServer }
>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, runTests) => {
      const server = await createTestServer();
      await runTests(server);
      await server.releaseResources();
    },
    { scope: "worker" },
  ],
  context: async ({ context, server }, runTest) => {
    await connectToServer(context, server);
    await runTest(context);
  },
  partnerPage: async ({ browser, server }, runTest) => {
    const context = await browser.newContext();
    const faults = await watchForFaults(context);
    await connectToServer(context, server);
    await runTest(await context.newPage());
    await context.close();
    expect(faults).toEqual([]);
  },
});

export { expect };
