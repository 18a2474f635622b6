import * as fc from 'fast-check';

const POSITION_STEPS = 2 ** 30;
const HEADER_BYTES = 256;

/** Values at the edges of integer ranges, and the punctuation of the text formats. */
const BOUNDARY_VALUES = [
  ...[
    [0],
    [0x7f],
    [0x80],
    [0xff],
    [0, 0, 0, 0],
    [0xff, 0xff, 0xff, 0x7f],
    [0x7f, 0xff, 0xff, 0xff],
    [0xff, 0xff, 0xff, 0xff],
  ],
  ...['0', '1', '9', '-1', '99999999999', '1e999', 'NaN', '\n', '\n}\n', '[', '"', '=', '<', '>', ' '].map((text) => [
    ...Buffer.from(text),
  ]),
];

export type Mutation = {
  type: 'overwrite' | 'insert' | 'delete' | 'duplicate' | 'replaceNumber' | 'truncate';
  /** A fraction of the input's length, or of its header's. */
  position: number;
  isInHeader: boolean;
  values: number[];
};

/** Overwrites are the most frequent, because they keep the lengths of binary formats valid and reach deeper code. */
export const mutationsArbitrary: fc.Arbitrary<Mutation[]> = fc.array(
  fc.record({
    type: fc.oneof(
      { weight: 6, arbitrary: fc.constant('overwrite' as const) },
      { weight: 3, arbitrary: fc.constant('replaceNumber' as const) },
      { weight: 2, arbitrary: fc.constantFrom(...(['insert', 'delete', 'duplicate', 'truncate'] as const)) },
    ),
    position: fc.noBias(fc.nat(POSITION_STEPS - 1)).map((step) => step / POSITION_STEPS),
    isInHeader: fc.noBias(fc.nat(7)).map((value) => value === 0),
    values: fc.oneof(fc.constantFrom(...BOUNDARY_VALUES), fc.array(fc.nat(255), { minLength: 1, maxLength: 3 })),
  }),
  { minLength: 1, maxLength: 4 },
);

export function applyMutations(bytes: Uint8Array, mutations: readonly Mutation[]): Uint8Array {
  return mutations.reduce(applyMutation, bytes);
}

function applyMutation(bytes: Uint8Array, { type, position, isInHeader, values }: Mutation): Uint8Array {
  const offset = Math.floor(position * (isInHeader ? Math.min(HEADER_BYTES, bytes.length) : bytes.length));
  const [rangeLength] = values;
  switch (type) {
    case 'overwrite':
      return spliceBytes(bytes, offset, values.length, values);
    case 'insert':
      return spliceBytes(bytes, offset, 0, values);
    case 'delete':
      return spliceBytes(bytes, offset, rangeLength, []);
    case 'duplicate':
      return spliceBytes(bytes, offset, 0, bytes.subarray(offset, offset + rangeLength));
    case 'truncate':
      return bytes.subarray(0, offset);
    case 'replaceNumber': {
      const number = /\d+/.exec(Buffer.from(bytes.subarray(offset, offset + HEADER_BYTES)).toString('latin1'));
      return number ? spliceBytes(bytes, offset + number.index, number[0].length, values) : bytes;
    }
  }
}

function spliceBytes(bytes: Uint8Array, offset: number, deleteCount: number, inserted: ArrayLike<number>): Uint8Array {
  return new Uint8Array(
    Buffer.concat([bytes.subarray(0, offset), Uint8Array.from(inserted), bytes.subarray(offset + deleteCount)]),
  );
}
