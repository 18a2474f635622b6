import { screen } from '@testing-library/react-native';

import { drawSticks } from '@/features/rudiments/draw-sticks';

import { waitForPlaySegment } from '../support/play-pads';
import { adjustSlider, advanceTime, pressButton, pressControl, renderApp } from '../support/render-app';

const SIXTEENTH_MS = 150;

function getLitHands() {
  const { expected } = screen.UNSAFE_getByProps({ draw: drawSticks }).props.frame.get();
  return ['L', 'R'].filter((hand) => expected[hand] > 0).join('');
}

test('acceptance 10: in rudiment 1 at 100 BPM the sticks light alternately until paused', async () => {
  await renderApp('/play/rudiment/1');
  await pressControl('radio', 'Sticks');
  await adjustSlider('Tempo', 30);
  expect(screen.getByText('100 BPM')).toBeOnTheScreen();
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs - performance.now() + 110);
  let sticking = '';
  for (let strokeCount = 0; strokeCount < 48; strokeCount++) {
    sticking += getLitHands();
    await advanceTime(SIXTEENTH_MS);
  }
  expect(sticking).toBe('RL'.repeat(24));
  await pressButton('Pause');
  await advanceTime(SIXTEENTH_MS);
  expect(getLitHands()).toBe('');
});
