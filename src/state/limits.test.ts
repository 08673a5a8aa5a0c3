import { startRuntime } from "@test/startRuntime";

import { createList } from "./lists/listThunks";
import { createStore } from "./stores/storeThunks";

const names = Array.from({ length: 100 }, (_, index) => `Name ${index}`);

test("list 101 is refused with a message that names the limit", async () => {
  const { reduxStore } = await startRuntime({
    lists: names.map((name) => ({ name })),
  });

  expect(
    reduxStore.dispatch(createList({ name: "Party", icon: "cake" })),
  ).toEqual({ ok: false, message: expect.stringContaining("100 lists") });
});

test("store 101 is refused with a message that names the limit", async () => {
  const { reduxStore } = await startRuntime({ storeNames: names });

  expect(reduxStore.dispatch(createStore({ name: "Deli" }))).toEqual({
    ok: false,
    message: expect.stringContaining("100 stores"),
  });
});
