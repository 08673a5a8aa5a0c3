import { createMemoryCloud } from "@dev/iCloud/memoryCloud";
import { createMemorySyncStore } from "@dev/iCloud/memorySyncStore";
import {
  createTestAccountServices,
  type TestAccountName,
} from "@dev/sharing/testAccounts";
import { createMemoryWidgetPublisher } from "@dev/widgets/memoryWidgetPublisher";

import { createFakeBackendClient } from "./fakes/backend/backendClient";
import { createFakeServer } from "./fakes/backend/server";
import { createFakeProductFetcher } from "./fakes/productFetcher";

export function createTestServices(
  accountName: TestAccountName = "alex",
  server = createFakeServer(),
  cloud = createMemoryCloud(),
) {
  return {
    ...createTestAccountServices(async () => accountName),
    backendClient: createFakeBackendClient(server),
    platformDialogs: { openSettings: jest.fn(), shareText: jest.fn() },
    productFetcher: createFakeProductFetcher(),
    syncStore: createMemorySyncStore(cloud, accountName),
    widgetPublisher: createMemoryWidgetPublisher(),
  };
}
