import {
  createTestAccountServices,
  type TestAccountName,
} from "@dev/sharing/testAccounts";

import { createFakeBackendClient } from "./fakes/backend/backendClient";
import { createFakeServer } from "./fakes/backend/server";
import { createFakeProductFetcher } from "./fakes/productFetcher";

export function createTestServices(
  accountName: TestAccountName = "alex",
  server = createFakeServer(),
) {
  return {
    ...createTestAccountServices(async () => accountName),
    backendClient: createFakeBackendClient(server),
    platformDialogs: { openSettings: jest.fn(), shareText: jest.fn() },
    productFetcher: createFakeProductFetcher(),
  };
}
