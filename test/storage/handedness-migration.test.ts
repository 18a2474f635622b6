import { jamLayoutDefinition } from '@/storage/definitions/jam-layout';
import { playerOptionsDefinition } from '@/storage/definitions/player-options';
import { rudimentOptionsDefinition } from '@/storage/definitions/rudiment-options';

function migrateState(definition, state, otherStates = {}) {
  return definition.migrations[0].migrateState(state, (name) => otherStates[name]);
}

test('the left-handed Jam preset turns the left-handed setting on', () => {
  const options = migrateState(
    playerOptionsDefinition,
    { isLeftHanded: false },
    { 'jam-layout': { id: 'leftHanded' } },
  );
  expect(options.isLeftHanded).toBe(true);
});

test('pads edited from the left-handed preset are stored mirrored', () => {
  const layout = migrateState(jamLayoutDefinition, { id: 'leftHanded', pads: [{ x: 0.75 }] });
  expect(layout).toMatchObject({ id: 'standard', pads: [{ x: 0.25 }] });
});

test('a right-handed player keeps a left-hand lead as swapped hands', () => {
  expect(migrateState(rudimentOptionsDefinition, { isLeftLead: true })).toEqual({ areHandsSwapped: true });
});
