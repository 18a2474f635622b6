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
