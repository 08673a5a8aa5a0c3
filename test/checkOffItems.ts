import { toggleItem } from "@state/items/editItemThunks";

import type { Runtime } from "../src/runtime";
import { getItem } from "./startRuntime";

/** Moves the clock without running any timer. */
export function skipTime(milliseconds: number) {
  jest.setSystemTime(Date.now() + milliseconds);
}

/** Toggles the items `names` of "Weekly" in order, ten seconds apart. */
export function checkOffItems(runtime: Runtime, names: string[]) {
  for (const name of names) {
    skipTime(10_000);
    runtime.reduxStore.dispatch(toggleItem(getItem(runtime, name)));
  }
}
