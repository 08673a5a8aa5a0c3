import {
  type BrowserContext,
  expect,
  test as baseTest,
} from "@playwright/test";

/** Blocks requests to hosts other than loopback. The returned array collects them, with uncaught errors. */
export async function watchForFaults(
  context: BrowserContext,
): Promise<string[]> {
  const faults: string[] = [];
  context.on("weberror", (webError) =>
    faults.push(`Uncaught error: ${webError.error().stack}`),
  );
  await context.route(
    (url) => url.hostname !== "127.0.0.1",
    (route) => {
      faults.push(`External request: ${route.request().url()}`);
      return route.abort();
    },
  );
  return faults;
}

export const test = baseTest.extend({
  context: async ({ context }, runTest) => {
    const faults = await watchForFaults(context);
    await runTest(context);
    expect(faults).toEqual([]);
  },
});

export { expect };
