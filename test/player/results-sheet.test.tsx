import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderToolsPlayer } from './render-tools-player';
import { getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../support/play-pads';
import { advanceTime, pressButton } from '../support/render-app';

const GROOVE = { rows: { kick: 'x-x-', snare: '-x-x' }, barCount: 4 };

async function playPiece(pattern, getErrorMs) {
  await renderToolsPlayer(pattern);
  await pressButton('Play');
  await playAllNotes(getErrorMs);
}

test('accuracy is rounded down', async () => {
  await playPiece({ rows: { snare: 'xxx-' } }, (_, index) => (index === 0 ? null : 0));
  expect(screen.getByLabelText('Accuracy: 66 %')).toBeOnTheScreen();
});

test('the sheet ignores touches until the drumming has stopped', async () => {
  await playPiece({});
  for (let tapIndex = 0; tapIndex < 4; tapIndex++) {
    fireEvent(screen.getByTestId('touch-guard'), 'touchStart');
    await advanceTime(1000);
  }
  await advanceTime(300);
  expect(screen.queryByTestId('touch-guard')).toBeNull();
});

test('stray hits are reported', async () => {
  await renderToolsPlayer();
  await pressButton('Play');
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs + 100 - performance.now());
  tapPads('Ride', 'Crash');
  await advanceTime(1500);
  expect(screen.getByText('Plus 2 extra hits that matched no note')).toBeOnTheScreen();
});

test('a late kick is named, without an offer to calibrate', async () => {
  await playPiece(GROOVE, ({ lane }) => (lane === 'kick' ? 31 : 0));
  expect(screen.getByRole('heading', { name: 'Your kick lands 31 ms late' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Calibrate' })).toBeNull();
});

test('a few late hits are plotted without a sentence', async () => {
  await playPiece({}, () => 40);
  expect(screen.getByRole('img', { name: 'Timing: Snare 40 ms late, spread 0 ms' })).toBeOnTheScreen();
  expect(screen.queryByText(/lands/)).toBeNull();
});

test('a shared bias leads to calibration, which the sheet does not cover', async () => {
  await playPiece(GROOVE, () => 30);
  await pressButton('Calibrate');
  expect(screen.getByText('Calibration route')).toBeOnTheScreen();
  expect(screen.queryByText('Finished', { includeHiddenElements: true })).toBeNull();
});

test('missing bars 9–10 leads in one tap to a slower loop of those bars', async () => {
  await playPiece({ barCount: 12 }, ({ bar }) => (bar === 8 || bar === 9 ? null : 0));
  expect(screen.getByText('Bars 9–10 could use some work')).toBeOnTheScreen();
  await pressButton('Practise weakest bars');
  expect(getActiveSession().getState()).toMatchObject({
    status: 'countIn',
    loop: { startBar: 8, endBar: 10 },
    rate: 0.75,
  });
});

test('a clean run has no weakest bars', async () => {
  await playPiece({});
  expect(screen.getByText('No weak bars')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Practise weakest bars' })).toBeNull();
});

test('a step-mode result shows completion and no score', async () => {
  await renderToolsPlayer({ rows: { snare: 'x' } });
  act(() => getActiveSession().setStepMode(true));
  await pressButton('Play');
  tapPads('Snare');
  await advanceTime(100);
  expect(screen.getByText('Completed')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^(Accuracy|Score|Perfect|Timing)/)).toBeNull();
});
