type Listener = (state: { isConnected: boolean; type: string }) => void;

const listeners = new Set<Listener>();
let isConnected = true;
let networkType = "wifi";

const getState = () => ({
  isConnected,
  type: isConnected ? networkType : "none",
});

/** Takes the phone offline or online. In a screen test, call it inside `act`. */
export function setOnline(isOnline: boolean) {
  isConnected = isOnline;
  listeners.forEach((listener) => listener(getState()));
}

/** Changes the network without an event, as happens while iOS has suspended the app. */
export function setOnlineSilently(isOnline: boolean) {
  isConnected = isOnline;
}

/** Leaves Wi-Fi without going offline. */
export function switchToCellular() {
  networkType = "cellular";
  setOnline(true);
}

export function resetFakeNetInfo() {
  networkType = "wifi";
  listeners.clear();
  isConnected = true;
}

export default {
  configure: jest.fn(),
  fetch: async () => getState(),
  refresh: async () => setOnline(isConnected),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener(getState());
    return () => listeners.delete(listener);
  },
};
