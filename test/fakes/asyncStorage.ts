/** The device's storage. A test reads and writes `values` directly, and sets the failures. */
export const deviceStorage = createDeviceStorage();

function createDeviceStorage() {
  return {
    values: new Map<string, string>(),
    unreadableKeys: new Set<string>(),
    unwritableKeys: new Set<string>(),
    isFull: false,
    isUnavailable: false,
    /** The key of each successful write, in order. */
    writtenKeys: [] as string[],
    writeLatencyMs: 0,
  };
}

export function resetFakeAsyncStorage() {
  Object.assign(deviceStorage, createDeviceStorage());
}

export default {
  async getAllKeys() {
    if (deviceStorage.isUnavailable) throw new Error("Storage is unavailable");
    return [...deviceStorage.values.keys()];
  },
  async getItem(key: string) {
    if (deviceStorage.unreadableKeys.has(key))
      throw new Error(`Cannot read key ${key}`);
    return deviceStorage.values.get(key) ?? null;
  },
  async setItem(key: string, value: string) {
    const { writeLatencyMs } = deviceStorage;
    if (writeLatencyMs > 0)
      await new Promise((resolve) => setTimeout(resolve, writeLatencyMs));
    if (deviceStorage.isFull || deviceStorage.unwritableKeys.has(key))
      throw new Error("Storage is full");
    deviceStorage.values.set(key, value);
    deviceStorage.writtenKeys.push(key);
  },
  async removeItem(key: string) {
    deviceStorage.values.delete(key);
  },
};
