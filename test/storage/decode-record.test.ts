import { decodeRecord } from '@/storage/decode-record';
import { STORE_DEFINITIONS } from '@/storage/store-list';

import { readCurrentFixtures } from '../support/storage-fixtures';

const SHARD_LENGTH = 200;
const KEYED_DEFINITIONS = STORE_DEFINITIONS.filter(({ kind }) => kind === 'keyed');

function decodeState(definition, record) {
  return decodeRecord(definition, record, () => undefined);
}

/** Repeats the first entry of the store's fixture under different keys. */
function createFullShard(definition) {
  const [{ value }] = decodeState(definition, readCurrentFixtures()[definition.name]).state;
  return Array.from({ length: SHARD_LENGTH }, (_, sequence) => ({ key: `key-${sequence}`, value, sequence }));
}

describe.each(KEYED_DEFINITIONS)('a full shard of $name', (definition) => {
  const { version } = definition;

  test('is decoded unchanged', () => {
    const state = createFullShard(definition);
    expect(decodeState(definition, { version, state })).toEqual({ state, isWhole: true });
  });

  test('loses only its invalid entry', () => {
    const [firstEntry, ...otherEntries] = createFullShard(definition);
    const state = [{ ...firstEntry, key: 7 }, ...otherEntries];
    expect(decodeState(definition, { version, state })).toEqual({ state: otherEntries, isWhole: false });
  });
});
