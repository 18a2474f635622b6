import { buildLesson } from '@/lib/lessons/lessons';
import { COURSE_OUTLINE } from '@/lib/progress/course-outline';
import { buildRudimentScore, RUDIMENT_SCORE_BPM } from '@/lib/rudiments/build-rudiment-score';
import { RUDIMENTS } from '@/lib/rudiments/rudiments';

import { replayThroughKit } from '../../support/replay-through-kit';

const PERFECT_RESULT = { accuracy: 1, strayCount: 0, isComplete: true };

test.each(COURSE_OUTLINE)('an on-time MIDI replay of lesson $id scores 100 %', ({ id }) => {
  const { score, notation } = buildLesson(id);
  expect(replayThroughKit(score, notation).getResult()).toMatchObject(PERFECT_RESULT);
});

describe.each([30, 240])('at %d BPM', (bpm) => {
  test.each(RUDIMENTS)('an on-time MIDI replay of $name scores 100 %', (rudiment) => {
    const score = buildRudimentScore(rudiment, false);
    const engine = replayThroughKit(score, score.drumParts[0].notes, bpm / RUDIMENT_SCORE_BPM);
    expect(engine.getResult()).toMatchObject(PERFECT_RESULT);
  });
});
