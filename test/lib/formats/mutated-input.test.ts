import * as fc from 'fast-check';

import { PARSE_ERROR_CODES } from '@/lib/formats/parse-error';

import { buildSeedInputs } from '../../../scripts/fuzz/build-seed-inputs';
import { checkInput } from '../../../scripts/fuzz/check-input';
import { applyMutations, mutationsArbitrary } from '../../../scripts/fuzz/mutations';

const VALID_OUTCOMES = ['score', ...PARSE_ERROR_CODES];

describe.each(buildSeedInputs())('$fileName', ({ fileName, files }) => {
  const original = files[fileName];
  const checkBytes = (bytes: Uint8Array) => checkInput({ fileName, files: { ...files, [fileName]: bytes } });

  test('parses before any mutation', async () => {
    expect(await checkBytes(original)).toBe('score');
  });

  test('ends in a valid Score or a ParseError at every truncation', async () => {
    for (let length = 0; length < original.length; length++) {
      expect(VALID_OUTCOMES).toContain(await checkBytes(original.subarray(0, length)));
    }
  });

  test('ends in a valid Score or a ParseError after seeded mutations', async () => {
    const property = fc.asyncProperty(mutationsArbitrary, async (mutations) => {
      expect(VALID_OUTCOMES).toContain(await checkBytes(applyMutations(original, mutations)));
    });

    await fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
