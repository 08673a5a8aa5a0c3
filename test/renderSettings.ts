import type { Household } from "@dev/samples/loadHousehold";
import type { TestAccountName } from "@dev/sharing/testAccounts";
import { SYNC_DELAY_MS } from "@sync/iCloud/createICloudSync";

import { createTestServices } from "./createTestServices";
import { advanceTime, pressButton, renderApp } from "./renderApp";

/** Renders Settings after the first iCloud sync. */
export async function renderSettings(
  household: Household = {},
  accountName: TestAccountName = "alex",
) {
  const services = createTestServices(accountName);
  const runtime = await renderApp({ ...household, services });
  await pressButton("Settings");
  await advanceTime(SYNC_DELAY_MS);
  return { ...services, runtime };
}
