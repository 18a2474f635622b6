import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Profiler } from 'react';
import { AppState } from 'react-native';

import { GameScreen } from '@/features/song/play/game-screen';

import { GAME_URL, getSessionStatus, renderLoadingSong, renderSong, SETUP_URL } from '../../support/game';
import { plugKit, unplugKit } from '../../support/kit';
import { getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton, pressControl } from '../../support/render-app';

async function hitFirstNote() {
  const { audioStartMs } = await waitForPlaySegment();
  await advanceTime(audioStartMs - performance.now());
  tapPads('Kick');
}

function moveAppToBackground() {
  act(() => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('background')));
}

function queryPauseMenu() {
  return screen.queryByRole('button', { name: 'Restart' });
}

beforeEach(() => AppState.addEventListener.mockClear());

describe('HUD', () => {
  test.each([
    { deviceName: 'tablet', options: {} },
    { deviceName: 'phone', options: { window: PHONE_WINDOW } },
  ])('a $deviceName shows the grade, score, accuracy, combo and multiplier', async ({ options }) => {
    await renderSong(GAME_URL, undefined, options);
    await hitFirstNote();
    expect(screen.getByText('Perfect')).toBeOnTheScreen();
    for (const label of [
      'Current score: 100',
      'Current accuracy: 100 %',
      'Combo: 1',
      'Multiplier: 1',
      'Timing meter',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the section name follows the song', async () => {
    await renderSong(GAME_URL);
    expect(screen.getByText('Easy · Intro')).toBeOnTheScreen();
    await advanceTime(5000);
    expect(screen.getByText('Easy · Verse')).toBeOnTheScreen();
  });

  test('the progress bar follows the song', async () => {
    await renderSong(GAME_URL);
    await advanceTime(5000);
    expect(screen.getByRole('progressbar', { name: 'Song progress' })).toHaveAccessibilityValue({ now: 75 });
  });

  test('the frames between two notes cause no React render', async () => {
    const onRender = jest.fn();
    const ProfiledGame = () => (
      <Profiler id="game" onRender={onRender}>
        <GameScreen />
      </Profiler>
    );
    await renderSong(GAME_URL, undefined, { routes: { 'play/game/[id]': ProfiledGame } });
    await hitFirstNote();
    await advanceTime(100);
    onRender.mockClear();
    await advanceTime(350);
    expect(getActiveSession().position.get().timeMs).toBeGreaterThanOrEqual(400);
    expect(onRender).not.toHaveBeenCalled();
  });
});

describe('pause menu', () => {
  test.each([
    { buttonName: 'Resume', expectedScore: 100 },
    { buttonName: 'Restart', expectedScore: 0 },
  ])('$buttonName counts in with a score of $expectedScore', async ({ buttonName, expectedScore }) => {
    await renderSong(GAME_URL);
    await hitFirstNote();
    await pressButton('Pause');
    await pressButton(buttonName);
    expect(getSessionStatus()).toBe('countIn');
    expect(screen.getByLabelText(`Current score: ${expectedScore}`)).toBeOnTheScreen();
  });

  test('it opens when the app moves to the background', async () => {
    await renderSong(GAME_URL);
    moveAppToBackground();
    expect(queryPauseMenu()).toBeOnTheScreen();
  });

  test('audio that finishes loading in the background does not start the game', async () => {
    const { finishLoading } = await renderLoadingSong(GAME_URL);
    moveAppToBackground();
    await finishLoading();
    expect(getSessionStatus()).toBe('ready');
    expect(queryPauseMenu()).toBeOnTheScreen();
  });

  test('it opens when the audio output fails to start', async () => {
    const { audioOutput } = await renderSong(SETUP_URL);
    audioOutput.preparePlayback.mockRejectedValue(new Error('audio session is unavailable'));
    await pressButton('Play');
    expect(queryPauseMenu()).toBeOnTheScreen();
  });

  test('the back button pauses before it quits', async () => {
    await renderSong(SETUP_URL);
    await pressButton('Play');
    await act(async () => router.back());
    expect(getSessionStatus()).toBe('paused');
    fireEvent(queryPauseMenu(), 'requestClose');
    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'Play now' })).toBeOnTheScreen();
  });

  test('it stays closed through a kit disconnect that continues on touch pads', async () => {
    const services = await renderSong(GAME_URL);
    await plugKit(services);
    await unplugKit(services);
    expect(queryPauseMenu()).toBeNull();
    await pressButton('Continue with touch pads');
    await playAllNotes();
    expect(screen.getByLabelText('Score: 400')).toBeOnTheScreen();
  });
});

describe('results', () => {
  test('12 Perfects score 10 × 100 + 2 × 200, a new best and an achievement', async () => {
    await renderSong(SETUP_URL);
    await pressControl('radio', 'Expert');
    await pressButton('Play');
    await playAllNotes();
    for (const label of ['Score: 1,400', 'Accuracy: 100 %', 'Max combo: 12'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    for (const text of ['New best', 'Full combo', /Opening act/]) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('a lower score is not a new best', async () => {
    await renderSong(GAME_URL);
    await playAllNotes();
    await pressButton('Play again');
    await playAllNotes(() => 50);
    expect(screen.getByText('Easy · Your best is 400')).toBeOnTheScreen();
    expect(screen.queryByText('New best')).toBeNull();
  });

  test('"Practise weakest bars" opens them as a slower loop in the sheet player', async () => {
    await renderSong(SETUP_URL);
    await pressControl('radio', 'Expert');
    await pressButton('Play');
    await playAllNotes((note) => (note.bar === 1 ? null : 0));
    await pressButton('Practise weakest bars');
    expect(screen.getByText('Expert · 4/4 · 120 BPM')).toBeOnTheScreen();
    expect(getActiveSession().getState()).toMatchObject({ loop: { startBar: 1, endBar: 2 }, rate: 0.75 });
  });

  test('"Practise" opens the whole song again after the weakest bars', async () => {
    await renderSong(SETUP_URL);
    await pressButton('Play');
    await playAllNotes((note) => (note.bar === 1 ? null : 0));
    for (const name of ['Practise weakest bars', 'Close player', 'Practise']) await pressButton(name);
    expect(getActiveSession().getState()).toMatchObject({ loop: null, rate: 1, barIndex: 0 });
  });
});

describe('Note-by-note', () => {
  async function startNoteByNote() {
    const services = await renderSong(SETUP_URL);
    await pressControl('switch', 'Note-by-note');
    await pressButton('Play');
    await advanceTime(500);
    return services;
  }

  test('the recording holds at the next note', async () => {
    const { audioOutput } = await startNoteByNote();
    tapPads('Kick');
    await advanceTime(5000);
    expect(audioOutput.getSounds('recording').at(-1)).toMatchObject({ positionMs: 0, durationMs: 1000 });
    expect(getActiveSession().position.get().timeMs).toBe(1000);
  });

  test('a run records completion and no score', async () => {
    await startNoteByNote();
    for (const padName of ['Kick', 'Snare', 'Kick', 'Snare']) {
      tapPads(padName);
      await advanceTime(1000);
      expect(screen.queryByLabelText(/score|combo/i)).toBeNull();
    }
    await pressButton('Done');
    expect(screen.getByHintText('No score, 4 notes, completed note by note')).toBeOnTheScreen();
  });
});
