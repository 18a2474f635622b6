export type KeyValueStore = {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  /** Replaces the value atomically. */
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
};

/** Returns every entry whose key starts with `prefix`. */
export async function readEntries(keyValueStore: KeyValueStore, prefix: string): Promise<Map<string, string>> {
  const entries = new Map<string, string>();
  const keys = (await keyValueStore.listKeys()).filter((key) => key.startsWith(prefix));
  await Promise.all(
    keys.map(async (key) => {
      const value = await keyValueStore.readValue(key);
      if (value !== null) entries.set(key, value);
    }),
  );
  return entries;
}
