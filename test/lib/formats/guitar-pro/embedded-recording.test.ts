import { parseScore } from '@/lib/formats/parse-score';

import { AUDIO_ENTRY_NAME, buildGuitarProWithAudio } from '../../../support/guitar-pro/build-audio-file';
import { createRockTab } from '../../../support/guitar-pro/tab';

function parseWithAudio(options, tab = createRockTab()) {
  return parseScore(buildGuitarProWithAudio(tab, options));
}

test('a padding of -44,100 frames starts bar 1 at 1,000 ms of the embedded file', () => {
  const score = parseWithAudio({ syncPoints: [{ barIndex: 0, frameOffset: 0 }] });
  expect(score.offsetMs).toBe(1000);
  expect(score.embeddedRecording).toEqual({
    entryName: AUDIO_ENTRY_NAME,
    syncPoints: [{ barPosition: 0, recordingMs: 1000 }],
  });
});

test('the padding alone positions a score without sync points', () => {
  expect(parseWithAudio({ framePadding: 22_050 }).offsetMs).toBe(-500);
});

test('a sync point lies in its pass of a repeat, at its fraction of the bar', () => {
  const tab = createRockTab({ barCount: 2, marks: [{ isRepeatStart: true }, { passCount: 2 }] });
  const syncPoints = [{ barIndex: 1, occurrence: 1, position: 0.5, frameOffset: 308_700 }];
  expect(parseWithAudio({ syncPoints }, tab).embeddedRecording.syncPoints[1]).toEqual({
    barPosition: 3.5,
    recordingMs: expect.closeTo(8000),
  });
});

test('a sync point in a pass that is never played is dropped', () => {
  const syncPoints = [{ barIndex: 1, occurrence: 4, frameOffset: 308_700 }];
  expect(parseWithAudio({ syncPoints }).embeddedRecording.syncPoints).toHaveLength(1);
});

test.each([{ isEnabled: false }, { source: 'YouTube' }])('an audio track with %j is ignored', (options) => {
  expect(parseWithAudio(options).embeddedRecording).toBeUndefined();
});
