import { addKitPad, moveKitPad, placeKit, removeKitPad, setKitPadVoice } from '@/lib/jam/pad-edits';
import { convertToRelativePad, getPadGap } from '@/lib/jam/pad-geometry';

const LANDSCAPE = { width: 1130, height: 648 };
const OTHER_STAGES = [
  ['rotated', { width: 770, height: 1008 }],
  ['video', { width: 1130, height: 292 }],
];
const PRESET_KIT = { id: 'standard', pads: [], padEdits: [] };
const CUSTOM_KIT = {
  ...PRESET_KIT,
  pads: placeKit(PRESET_KIT, LANDSCAPE).map((pad) => convertToRelativePad({ ...pad, diameter: 150 }, LANDSCAPE)),
};
const CORNER_PAD = { voice: 'snare', x: 70, y: 80, diameter: 100 };

describe.each([
  ['a preset', PRESET_KIT],
  ['a custom layout', CUSTOM_KIT],
])('%s', (_kitTitle, kit) => {
  const originalPads = placeKit(kit, LANDSCAPE);

  describe.each(OTHER_STAGES)('edited on the %s stage', (_stageTitle, stage) => {
    test('changes only the voice of a reassigned pad', () => {
      expect(placeKit(setKitPadVoice(kit, 1, 'rideBell', stage), LANDSCAPE)).toEqual(
        originalPads.with(1, { ...originalPads[1], voice: 'rideBell' }),
      );
    });

    test('loses only a removed pad', () => {
      expect(placeKit(removeKitPad(kit, 0, stage), LANDSCAPE)).toEqual(originalPads.slice(1));
    });

    test('keeps its pads when one is added', () => {
      expect(placeKit(addKitPad(kit, 'rideBell', stage), LANDSCAPE).slice(0, -1)).toEqual(originalPads);
    });

    test('keeps the other pads when one is moved', () => {
      expect(placeKit(moveKitPad(kit, 0, CORNER_PAD, stage), LANDSCAPE).slice(1)).toEqual(originalPads.slice(1));
    });

    test('keeps a moved pad clear of the others', () => {
      const [movedPad, ...otherPads] = placeKit(moveKitPad(kit, 0, CORNER_PAD, stage), LANDSCAPE);
      expect(Math.min(...otherPads.map((pad) => getPadGap(pad, movedPad)))).toBeGreaterThanOrEqual(0);
    });

    test('shows a moved pad there exactly where it was dropped', () => {
      const { x, y, diameter } = placeKit(moveKitPad(kit, 0, CORNER_PAD, stage), stage)[0];
      expect([x, y, diameter]).toEqual([expect.closeTo(70), expect.closeTo(80), expect.closeTo(100)]);
    });
  });
});

test('moving five of nine pads on one stage makes that arrangement the base layout', () => {
  const pads = placeKit(PRESET_KIT, LANDSCAPE);
  const kit = pads
    .slice(0, 5)
    .reduce((editedKit, pad, index) => moveKitPad(editedKit, index, { ...pad, diameter: 90 }, LANDSCAPE), PRESET_KIT);
  expect(kit.padEdits).toEqual([]);
  expect(placeKit(kit, LANDSCAPE).map(({ diameter }) => Math.round(diameter))).toEqual(
    pads.map(({ diameter }, index) => (index < 5 ? 90 : Math.round(diameter))),
  );
});
