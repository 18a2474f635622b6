import { getRudimentText, listGoalBpms, RUDIMENT_STAGES } from '@/lib/rudiments/rudiment-guide';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';

test('the suggested order lists each rudiment once', () => {
  const ids = RUDIMENT_STAGES.flatMap((stage) => [...stage.ids]).sort((first, second) => first - second);
  expect(ids).toEqual(RUDIMENTS.map(({ id }) => id));
});

test('the goals of the single stroke roll are 80, 120 and 160 BPM', () => {
  expect(listGoalBpms(1)).toEqual([80, 120, 160]);
});

test.each(RUDIMENTS)('$name has two sentences', ({ id }) => {
  expect(getRudimentText(id).match(/\.(\s|$)/g)).toHaveLength(2);
});

test.each(RUDIMENTS)('the goals of $name are within the tempo slider', ({ id }) => {
  expect(listGoalBpms(id).filter((bpm) => bpm < 30 || bpm > 240)).toEqual([]);
});
