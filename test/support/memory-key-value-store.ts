export function createMemoryKeyValueStore(initialEntries: Record<string, string> = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    entries,
    listKeys: async () => [...entries.keys()],
    readValue: async (key) => entries.get(key) ?? null,
    writeValue: async (key, value) => void entries.set(key, value),
    removeValue: async (key) => void entries.delete(key),
  };
}

/** Makes `methodName` reject for the keys that match `pattern`. */
export function failKeys(keyValueStore, methodName, pattern) {
  const method = keyValueStore[methodName];
  keyValueStore[methodName] = (key, value) =>
    pattern.test(key) ? Promise.reject(new Error(`Simulated I/O error at key ${key}`)) : method(key, value);
}
