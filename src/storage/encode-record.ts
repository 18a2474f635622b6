import { splitIntoChunks } from '@/lib/split-into-chunks';

import type { KeyedEntry, StoreDefinition } from './store-definition';

/** Android cannot read back a value of about 2 MB. */
const MAX_VALUE_BYTE_COUNT = 1_500_000;
const MAX_BYTES_PER_CODE_UNIT = 3;

/** Throws a `RangeError` when the text exceeds `MAX_VALUE_BYTE_COUNT`. */
export function encodeRecord(version: number, state: unknown): string {
  const text = JSON.stringify({ version, state });
  if (text.length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTE_COUNT) return text;
  const byteCount = new TextEncoder().encode(text).length;
  if (byteCount > MAX_VALUE_BYTE_COUNT) throw new RangeError(`byteCount ${byteCount} exceeds ${MAX_VALUE_BYTE_COUNT}`);
  return text;
}

/** Returns the name and text of each record that stores `state`. Throws a `RangeError` when it exceeds a bound. */
export function encodeStore(definition: StoreDefinition, state: object): [name: string, text: string][] {
  const { name, version } = definition;
  if (definition.kind === 'record') return [[name, encodeRecord(version, state)]];
  const { maxEntryCount, entriesPerShard } = definition;
  const entries = (state as KeyedEntry<unknown>[]).map((entry, sequence) => ({ ...entry, sequence }));
  if (entries.length > maxEntryCount) throw new RangeError(`${name} has more than ${maxEntryCount} entries`);
  return splitIntoChunks(entries, entriesPerShard).map((shard, index) => [
    `${name}/${index}`,
    encodeRecord(version, shard),
  ]);
}
