type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

/** Takes the phone offline or online. In a screen test, call it inside `act`. */
export function setOnline(isOnline: boolean) {
  isConnected = isOnline;
  listeners.forEach((listener) => listener({ isConnected }));
}

/** Changes the network without an event, as happens while iOS has suspended the app. */
export function setOnlineSilently(isOnline: boolean) {
  isConnected = isOnline;
}

export function resetFakeNetInfo() {
  listeners.clear();
  isConnected = true;
}

export default {
  configure: jest.fn(),
  fetch: async () => ({ isConnected }),
  refresh: async () => setOnline(isConnected),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
