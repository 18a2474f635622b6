import { screen } from '@testing-library/react-native';

import { buildPatternScore } from '@/lib/score/pattern';
import { KIT_DISCONNECT_MESSAGE, KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { PlayButton } from '@/player/play-button';
import { usePracticeSession } from '@/player/session/use-practice-session';

import {
  playKitGesture,
  plugKit,
  renderAppWithKit,
  sendKitBytes,
  startKitReplay,
  unplugKit,
  waitForRunEnd,
} from '../../support/kit';
import { getActiveSession } from '../../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton, renderApp } from '../../support/render-app';

const score = buildPatternScore({ bpm: 120, rows: { hihat: 'xxxx', snare: '-x-x' } });

function Player() {
  const session = usePracticeSession({ score, notes: score.drumParts[0].notes });
  return (
    <>
      <PlayButton session={session} />
      <KitDisconnectSheet session={session} />
    </>
  );
}

function renderPlayer() {
  return renderAppWithKit('/play/pattern', { routes: { 'play/pattern': Player } });
}

test('the status chip on Home follows the kit', async () => {
  const services = await renderApp();
  await plugKit(services);
  expect(screen.getByRole('button', { name: 'Kit connected: TD-17' })).toBeOnTheScreen();
  await unplugKit(services);
  expect(screen.getByRole('button', { name: 'Touch pads' })).toBeOnTheScreen();
});

test('a phone gives the name of the kit a line of its own', async () => {
  await renderAppWithKit('/', { window: PHONE_WINDOW });
  expect(screen.getByText('TD-17')).toBeOnTheScreen();
});

test('an on-time kit reaches full accuracy', async () => {
  await startKitReplay(await renderPlayer());
  await pressButton('Play');
  await waitForRunEnd();
  expect(getActiveSession().getResult().accuracy).toBe(1);
});

test('unplugging the kit pauses the run', async () => {
  const services = await renderPlayer();
  await pressButton('Play');
  await advanceTime(500);
  await unplugKit(services);
  expect(screen.getByText(KIT_DISCONNECT_MESSAGE)).toBeOnTheScreen();
});

test('unplugging the kit in use is reported while another device is connected', async () => {
  const services = await renderPlayer();
  await plugKit(services, 'DTX502');
  await pressButton('Play');
  await advanceTime(500);
  await unplugKit(services);
  expect(screen.getByText(KIT_DISCONNECT_MESSAGE)).toBeOnTheScreen();
});

test('the continue gesture resumes after a replug', async () => {
  const services = await renderPlayer();
  await pressButton('Play');
  await advanceTime(500);
  await unplugKit(services);
  await plugKit(services);
  await playKitGesture(services, 'continue');
  expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
});

test('a lesson shows touch pads when they replace a lost kit while another device is connected', async () => {
  const services = await renderAppWithKit('/play/lesson/hihat-1');
  await plugKit(services, 'DTX502');
  await pressButton('Play');
  await unplugKit(services);
  await pressButton('Continue with touch pads');
  expect(screen.getByLabelText('Playing surface')).toBeOnTheScreen();
});

test('the retry gesture repeats a failed lesson at its own tempo', async () => {
  const services = await renderAppWithKit('/play/lesson/hihat-1');
  await pressButton('Play');
  await waitForRunEnd();
  await playKitGesture(services, 'retry');
  expect(getActiveSession().store.getState()).toMatchObject({ result: null, rate: 1 });
});

test('aftertouch chokes the cymbal voice', async () => {
  const services = await renderPlayer();
  await sendKitBytes(services, '99 31 70 A9 31 7F');
  expect(services.audioOutput.playDrum.mock.calls).toEqual([['crash', 112]]);
  expect(services.audioOutput.chokeCymbal.mock.calls).toEqual([['crash']]);
});

test('a hi-hat note just before its pedal note is not penalised', async () => {
  const services = await renderPlayer();
  await pressButton('Play');
  await advanceTime(2350);
  await sendKitBytes(services, '99 2A 30');
  await advanceTime(20);
  await sendKitBytes(services, '99 2C 50');
  await advanceTime(200);
  expect(getActiveSession().store.getState().stats.strayCount).toBe(0);
});
