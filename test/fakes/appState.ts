import { AppState, type AppStateStatus } from "react-native";

const listeners = new Set<(appState: AppStateStatus) => void>();

// The preset's mock never calls a listener.
const addEventListener = jest
  .mocked(AppState.addEventListener)
  .mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });

/** Applies to every device. In a screen test, call it inside `act`. */
export function setAppState(appState: AppStateStatus) {
  AppState.currentState = appState;
  [...listeners].forEach((listener) => listener(appState));
}

export function resetFakeAppState() {
  listeners.clear();
  addEventListener.mockClear();
  AppState.currentState = "active";
}
