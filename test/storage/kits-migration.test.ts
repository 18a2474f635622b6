import { kitsDefinition } from '@/storage/definitions/kits';

import { readFixtures } from '../support/storage-fixtures';

const { kits, customProfiles } = readFixtures(1).kits.state;

function migrateKits(changes) {
  return kitsDefinition.migrations[0].migrateState({ kits, customProfiles, ...changes }).kits;
}

test('two kits that shared a custom profile each get it', () => {
  const migratedKits = migrateKits({ kits: kits.map((kit) => ({ ...kit, profileId: 'custom-1' })) });
  expect(migratedKits.map((kit) => kit.customProfiles[0].mapping[27])).toEqual(['crash', 'crash']);
});

test('a custom profile that no kit used is kept', () => {
  expect(migrateKits({ kits: [kits[1]] })[0].customProfiles).toEqual(customProfiles);
});

test('an adjusted pedal threshold becomes a filter of the kit', () => {
  const [kit] = migrateKits({ customProfiles: [{ ...customProfiles[0], hihatClosedThreshold: 60 }] });
  expect(kit.hihatClosedThreshold).toBe(60);
});

test('an unchecked Roland module moves from General MIDI to the profile of its maker', () => {
  expect(migrateKits({ kits: [{ ...kits[1], name: 'TD-11', profileId: 'general-midi' }] })[0].profileId).toBe('roland');
});
