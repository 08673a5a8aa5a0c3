import { addItem } from "@state/items/addItemThunks";
import { runTimers } from "@test/sharing/runTimers";
import { readItemNames, startSharedList } from "@test/sharing/startSharedList";

const FIRST_RETRY_TIMEOUT_MS = 2000;

const hangRequest = () => new Promise(() => {});

test.each(["putItem", "refreshSession"] as const)(
  "a hung %s is repeated when the phone leaves Wi-Fi",
  async (callName) => {
    const { server, alex, sam, listId } = await startSharedList([]);
    server.accounts.accessTokens.clear();
    alex.network.nextTransports.set(callName, hangRequest);
    alex.dispatch(addItem(listId, { name: "Tea" }));
    await runTimers();

    alex.switchToCellular();
    await runTimers(FIRST_RETRY_TIMEOUT_MS);

    expect(readItemNames(sam)).toEqual(["Tea"]);
  },
);

test("a hung fetch does not delay the sync after reconnecting", async () => {
  const { alex, sam, listId } = await startSharedList([]);
  sam.network.nextTransports.set("getChanges", hangRequest);
  alex.dispatch(addItem(listId, { name: "Tea" }));
  await runTimers();
  sam.setOnline(false);
  await runTimers();

  sam.setOnline(true);
  await runTimers();

  expect(readItemNames(sam)).toEqual(["Tea"]);
});
