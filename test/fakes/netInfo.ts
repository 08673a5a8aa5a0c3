type Listener = (state: { isConnected: boolean }) => void;

const listeners = new Set<Listener>();
let isConnected = true;

/** Takes the phone offline or online. In a screen test, call it inside `act`. */
export function setOnline(isOnline: boolean) {
  isConnected = isOnline;
  listeners.forEach((listener) => listener({ isConnected }));
}

export function resetFakeNetInfo() {
  listeners.clear();
  isConnected = true;
}

export default {
  configure: jest.fn(),
  fetch: async () => ({ isConnected }),
  addEventListener(listener: Listener) {
    listeners.add(listener);
    listener({ isConnected });
    return () => listeners.delete(listener);
  },
};
