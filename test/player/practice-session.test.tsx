import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { getNoteGrade } from '@/lib/engine/grades';
import { buildPatternScore } from '@/lib/score/pattern';
import { CountInOverlay } from '@/player/count-in-overlay';
import { KitDisconnectSheet } from '@/player/kit-disconnect-sheet';
import { KitPads } from '@/player/pads/kit-pads';
import { PlayButton } from '@/player/play-button';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { usePracticeSession } from '@/player/session/use-practice-session';
import { TimingMeter } from '@/player/timing-meter';
import { updateSettings } from '@/stores/settings-store';

import { plugKit, unplugKit } from '../support/kit';
import { getActiveSession, playAllNotes, tapPads } from '../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton, renderApp } from '../support/render-app';

const score = buildPatternScore({ bpm: 120, rows: { hihat: 'oxxx|----', snare: '-x-x|----' } });

async function renderPlayer(options = {}) {
  const onRender = jest.fn();
  function Player() {
    const session = usePracticeSession({ score, notes: score.drumParts[0].notes });
    return (
      <Profiler id="player" onRender={onRender}>
        <PlayerFrame>
          <PlayerHeader title="Pattern" />
          <PlayButton session={session} />
          <TimingMeter session={session} />
          <KitPads session={session} style={{ flex: 1 }} />
          <CountInOverlay session={session} />
          <KitDisconnectSheet session={session} />
        </PlayerFrame>
      </Profiler>
    );
  }
  const services = await renderApp('/play/pattern', { routes: { 'play/pattern': Player }, ...options });
  return { ...services, onRender };
}

function getStatus() {
  return getActiveSession().getState().status;
}

test('on-time taps finish the run with full accuracy', async () => {
  await renderPlayer();
  await pressButton('Play');
  await playAllNotes();
  expect(getActiveSession().store.getState().result).toMatchObject({ accuracy: 1, isComplete: true });
});

test('grades reach the shared value that the renderers read', async () => {
  await renderPlayer();
  await pressButton('Play');
  await playAllNotes(() => 50);
  expect(getNoteGrade(getActiveSession().noteGrades.get(), 0, 0)).toBe('good');
});

test('the count-in beat is visible', async () => {
  await renderPlayer();
  await pressButton('Play');
  await advanceTime(700);
  expect(screen.getByLabelText('Count-in 2')).toBeOnTheScreen();
});

test('the position advances without a React render', async () => {
  const { onRender } = await renderPlayer();
  await pressButton('Play');
  await advanceTime(4500);
  const { position } = getActiveSession();
  const startMs = position.get().timeMs;
  onRender.mockClear();
  await advanceTime(1000);
  expect(position.get().timeMs - startMs).toBeCloseTo(1000);
  expect(onRender).not.toHaveBeenCalled();
});

test('two fingers sound two voices', async () => {
  const { audioOutput } = await renderPlayer();
  tapPads('Snare', 'Kick');
  expect(audioOutput.playDrum.mock.calls.map(([voice]) => voice)).toEqual(['snare', 'kick']);
});

test('the hi-hat pad sounds open at a written open note', async () => {
  const { audioOutput } = await renderPlayer();
  tapPads('Hi-hat');
  expect(audioOutput.playDrum).toHaveBeenCalledWith('hihatOpen', expect.any(Number));
});

test('pads are silent with useKitSounds', async () => {
  const { audioOutput } = await renderPlayer();
  act(() => updateSettings({ useKitSounds: true }));
  tapPads('Snare');
  expect(audioOutput.playDrum).not.toHaveBeenCalled();
});

test('a phone shows only the pads of the piece', async () => {
  await renderPlayer({ window: PHONE_WINDOW });
  expect(screen.getAllByLabelText(/ pad$/).map((pad) => pad.props['aria-label'])).toEqual(['Hi-hat pad', 'Snare pad']);
});

test('an audio interruption pauses playback', async () => {
  const { audioOutput } = await renderPlayer();
  await pressButton('Play');
  act(() => audioOutput.emitInterruption());
  expect(getStatus()).toBe('paused');
});

test('backgrounding the app pauses playback', async () => {
  AppState.addEventListener.mockClear();
  await renderPlayer();
  await pressButton('Play');
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
  expect(getStatus()).toBe('paused');
});

test('play continues on touch pads after a kit disconnect', async () => {
  const services = await renderPlayer();
  await plugKit(services);
  await pressButton('Play');
  await advanceTime(3000);
  await unplugKit(services);
  await pressButton('Continue with touch pads');
  expect(getStatus()).toBe('countIn');
});

test('an audio failure is reported and playback does not start', async () => {
  const { audioOutput } = await renderPlayer();
  audioOutput.preparePlayback.mockRejectedValueOnce(new Error('session is inactive'));
  await pressButton('Play');
  expect(screen.getByText(/Sound isn’t available/)).toBeOnTheScreen();
  expect(getStatus()).toBe('ready');
});

test('closing the player leaves no sound scheduled', async () => {
  const { audioOutput } = await renderPlayer();
  await pressButton('Play');
  await advanceTime(3000);
  await pressButton('Close player');
  expect(audioOutput.sounds.filter((sound) => sound.timeMs >= performance.now())).toEqual([]);
});
