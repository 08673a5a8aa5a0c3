import { resetFakeAppState } from "./fakes/appState";
import { resetFakeAsyncStorage } from "./fakes/asyncStorage";
import { resetFakeCamera } from "./fakes/camera";
import { resetFakeNetInfo } from "./fakes/netInfo";

/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories run before imports. */
jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-camera", () => require("./fakes/camera").fakeExpoCamera);
jest.mock("expo-crypto", () => ({
  randomUUID: require("node:crypto").randomUUID,
}));
/* eslint-enable @typescript-eslint/no-require-imports */

afterEach(() => {
  jest.clearAllTimers();
  resetFakeAppState();
  resetFakeAsyncStorage();
  resetFakeCamera();
  resetFakeNetInfo();
});
