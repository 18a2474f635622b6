/** Bytes in nested lists, so that a record reads as a list of its fields. `false` represents an absent field. */
export type ByteFields = number | false | ByteFields[];

export function flattenFields(fields: ByteFields): number[] {
  if (fields === false) return [];
  return typeof fields === 'number' ? [fields & 0xff] : fields.flatMap(flattenFields);
}

export function writeZeros(count: number): number[] {
  return new Array<number>(count).fill(0);
}

export function writeInt16(value: number): number[] {
  return [value, value >> 8];
}

export function writeInt32(value: number): number[] {
  return [value, value >> 8, value >> 16, value >> 24];
}

/** Returns an integer whose bit n is set when `bits[n]` is truthy. */
export function writeFlags(...bits: unknown[]): number {
  return bits.reduce<number>((flags, bit, index) => (bit ? flags | (1 << index) : flags), 0);
}

/** Writes Latin-1 text, padded with zeros to `byteCount`. */
export function writeCharacters(text: string, byteCount = text.length): number[] {
  return [...Buffer.from(text.padEnd(byteCount, '\0'), 'latin1')];
}

export function writeFixedString(text: string, byteCount: number): ByteFields {
  return [text.length, writeCharacters(text, byteCount)];
}

export function writeSizedString(text = ''): ByteFields {
  return [writeInt32(text.length + 1), text.length, writeCharacters(text)];
}
