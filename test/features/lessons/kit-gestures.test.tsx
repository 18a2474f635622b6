import { act } from '@testing-library/react-native';

import { recordRun } from '@/stores/progress/record-run';

import { createLessonActivity } from '../../support/activities';
import { playKitGesture, renderAppWithKit } from '../../support/kit';
import { getActiveSession } from '../../support/play-pads';
import { createRunResult } from '../../support/progress-state';
import { pressButton, pressControl } from '../../support/render-app';

test.each([
  ['slower', 1],
  ['faster', 1.3],
])('at the gold tempo, the gesture %s gives rate %d', async (gesture, expectedRate) => {
  const services = await renderAppWithKit('/play/lesson/hihat-1');
  act(() => void recordRun(createLessonActivity('hihat-1'), createRunResult()));
  await pressButton('Practice options');
  await pressControl('radio', 'Gold, 78 BPM');
  for (const name of ['Close', 'Play']) await pressButton(name);
  await playKitGesture(services, gesture);
  expect(getActiveSession().getState().rate).toBe(expectedRate);
});
