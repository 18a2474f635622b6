import { act, screen } from '@testing-library/react-native';

import { useActiveKitStore } from '@/input/active-kit-store';
import { inputEvents } from '@/input/input-events';
import { getDrumVoice } from '@/lib/score/voices';
import { AudioOffsetRow } from '@/player/tools/audio-offset-row';
import { MetronomeOptionRows } from '@/player/tools/metronome-option-rows';
import { PlayerOptionRows } from '@/player/tools/player-option-rows';
import { updatePlayerOptions, usePlayerOptionsStore } from '@/stores/player-options-store';

import { renderToolsPlayer } from './render-tools-player';
import { getActiveSession, playAllNotes } from '../support/play-pads';
import { adjustSlider, advanceTime, pressButton, pressControl } from '../support/render-app';

function getEngineState() {
  return getActiveSession().getState();
}

describe('speed trainer', () => {
  async function openTrainer() {
    const player = await renderToolsPlayer();
    act(() => getActiveSession().setLoop({ startBar: 0, endBar: 1 }));
    await pressButton('Speed trainer');
    return player;
  }

  test('a clean pass raises the chosen start tempo by the chosen step', async () => {
    await openTrainer();
    await adjustSlider('Start tempo', 2);
    await pressButton('Increase step');
    await pressButton('Start training');
    await playAllNotes();
    expect(screen.getByRole('button', { name: 'Speed trainer: 78 of 100 %' })).toBeOnTheScreen();
    expect(getEngineState().rate).toBe(0.78);
  });

  test('a clean pass reports its tempo for storing', async () => {
    const { onBestCleanTempo } = await openTrainer();
    await pressButton('Start training');
    await playAllNotes();
    expect(onBestCleanTempo.mock.calls).toEqual([[70]]);
  });

  test('the tempo is constant after "Turn off"', async () => {
    await openTrainer();
    await pressButton('Start training');
    await pressButton(/^Speed trainer:/);
    await pressButton('Turn off');
    await playAllNotes();
    expect(getEngineState().rate).toBe(0.7);
  });

  test('training cannot start without a loop', async () => {
    await renderToolsPlayer();
    await pressButton('Speed trainer');
    expect(screen.getByRole('button', { name: 'Start training' })).toBeDisabled();
  });
});

describe('kit control', () => {
  const CONTINUE_LANES = ['crash', 'tom1', 'crash', 'tom1'];

  async function renderWithKit(options) {
    const player = await renderToolsPlayer(options);
    act(() => useActiveKitStore.setState({ kitName: 'TD-17' }));
    return player;
  }

  async function playGesture(lanes) {
    await advanceTime(1000);
    for (const lane of lanes) {
      await advanceTime(300);
      const hit = { lane, voice: getDrumVoice(lane), velocity: 100, latencyMs: 0, source: 'kit' };
      act(() => inputEvents.emit('hit', { ...hit, timestampMs: performance.now() }));
    }
    await advanceTime(700);
  }

  test('the hint is hidden without a kit', async () => {
    await renderToolsPlayer();
    expect(screen.queryByLabelText(/^Start: play/)).toBeNull();
  });

  test('the gesture shown in the hint starts playback', async () => {
    await renderWithKit();
    expect(screen.getByLabelText('Start: play Crash, Tom 1, Crash, Tom 1')).toBeOnTheScreen();
    await playGesture(CONTINUE_LANES);
    expect(getEngineState().status).toBe('countIn');
  });

  test('a fifth hit cancels the gesture', async () => {
    await renderWithKit();
    await playGesture([...CONTINUE_LANES, 'crash']);
    expect(getEngineState().status).toBe('ready');
  });

  test('gestures are ignored with the option off', async () => {
    await renderWithKit();
    act(() => updatePlayerOptions({ isKitControlEnabled: false }));
    await playGesture(CONTINUE_LANES);
    expect(getEngineState().status).toBe('ready');
  });

  test('the gestures of a stopped player are ignored during playback', async () => {
    await renderWithKit({ barCount: 8 });
    await pressButton('Play');
    await playGesture(['tom1', 'hihat', 'hihat', 'tom1']);
    expect(getEngineState().status).toBe('playing');
  });

  test('the continue gesture continues from the results', async () => {
    const { onNext } = await renderWithKit();
    await pressButton('Play');
    await playAllNotes();
    await playGesture(CONTINUE_LANES);
    expect(onNext).toHaveBeenCalledTimes(1);
  });

  test('the retry gesture retries from the results', async () => {
    await renderWithKit();
    await pressButton('Play');
    await playAllNotes();
    await playGesture(['tom1', 'hihat', 'hihat', 'tom1']);
    expect(getEngineState().status).toBe('countIn');
  });
});

describe('option rows', () => {
  const COUNT_IN_CLICK_COUNT = 4;

  async function countClicks(audioOutput) {
    await pressButton('Play');
    await playAllNotes(() => null);
    return audioOutput.getSounds('click').length - COUNT_IN_CLICK_COUNT;
  }

  test('triplets click three times per beat', async () => {
    const { audioOutput } = await renderToolsPlayer({ children: <MetronomeOptionRows /> });
    await pressControl('radio', 'Triplets');
    expect(await countClicks(audioOutput)).toBe(12);
  });

  test('silent bars have no click', async () => {
    const { audioOutput } = await renderToolsPlayer({ barCount: 3, children: <MetronomeOptionRows /> });
    await pressControl('switch', 'Silent bars');
    await pressButton('Decrease bars with the click');
    expect(await countClicks(audioOutput)).toBe(8);
  });

  test('the player rows update the store', async () => {
    await renderToolsPlayer({ children: <PlayerOptionRows names={['scrollSpeed', 'acceptsAnyCymbal']} /> });
    await adjustSlider('Scroll speed', 2);
    await pressControl('switch', 'Any cymbal counts');
    expect(usePlayerOptionsStore.getState()).toMatchObject({
      scrollSpeed: expect.closeTo(1.2),
      acceptsAnyCymbal: true,
    });
  });

  test('the audio offset changes in steps of 5 ms', async () => {
    const onChange = jest.fn();
    await renderToolsPlayer({ children: <AudioOffsetRow offsetMs={20} onChange={onChange} /> });
    await adjustSlider('Audio offset', -1);
    expect(onChange).toHaveBeenCalledWith(15);
  });
});
