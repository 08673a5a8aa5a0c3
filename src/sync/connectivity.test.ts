import { selectIsOnline } from "@state/connectivity/connectivitySlice";
import { setAppState } from "@test/fakes/appState";
import { setOnline, setOnlineSilently } from "@test/fakes/netInfo";
import { startRuntime } from "@test/startRuntime";

test("a network that returned during suspension is noticed on foreground", async () => {
  const { reduxStore } = await startRuntime();
  setOnline(false);
  setAppState("background");
  setOnlineSilently(true);

  setAppState("active");

  expect(selectIsOnline(reduxStore.getState())).toBe(true);
});
