import { render, screen } from "@testing-library/react-native";
import { isTaskDefined } from "expo-task-manager";
import { AppRegistry, TurboModuleRegistry } from "react-native";

import { advanceTime } from "./renderApp";

// jest-expo replaces the native modules of the other production services, and reports Expo Go.
jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  isRunningInExpoGo: () => false,
}));
jest.mock("expo-widgets", () => ({
  createWidget: () => ({ updateSnapshot: jest.fn() }),
}));

const signedOutICloudModule = {
  isCloudAvailable: async () => false,
  onCloudAvailabilityChanged: jest.fn(),
  onKVStoreChangedExternally: jest.fn(),
  getConstants: () => ({}),
};
const getNativeModule = TurboModuleRegistry.get;
jest
  .spyOn(TurboModuleRegistry, "get")
  .mockImplementation((name) =>
    name.startsWith("CloudStorage")
      ? signedOutICloudModule
      : getNativeModule(name),
  );

const registerComponent = jest.spyOn(AppRegistry, "registerComponent");
jest.requireActual("../index");

test("loading the entry defines the background task", () => {
  expect(isTaskDefined("punnet.sync")).toBe(true);
});

test("the registered root component shows Lists home", async () => {
  const [, getRootComponent] = registerComponent.mock.lastCall!;
  const RootComponent = getRootComponent();

  render(<RootComponent />);
  await advanceTime(0);

  expect(screen.getByText("No lists yet")).toBeOnTheScreen();
});
