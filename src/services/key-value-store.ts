export type KeyValueStore = {
  listKeys(): Promise<readonly string[]>;
  readValue(key: string): Promise<string | null>;
  /** Replaces the value atomically. */
  writeValue(key: string, value: string): Promise<void>;
  removeValue(key: string): Promise<void>;
};
