import { screen } from '@testing-library/react-native';

import { buildBackingNotes } from '@/lib/score/accompaniment';
import { buildPatternScore } from '@/lib/score/pattern';
import { useHistoryStore } from '@/stores/progress/progress-stores';

import { buildMidiFile } from '../../../src/lib/formats/midi/build-midi-file';
import { buildScoreMidi } from '../../../src/lib/formats/midi/build-score-midi';
import { plugKit, startKitReplay, unplugKit, waitForRunEnd } from '../../support/kit';
import { createNote } from '../../support/midi-fixtures';
import { dragLoop, tapBar } from '../../support/notation-gestures';
import { getActiveSession, playAllNotes } from '../../support/play-pads';
import { adjustSlider, advanceTime, pressButton, pressControl, renderApp, restartApp } from '../../support/render-app';
import { buildBackbeatMidi, renderSheetPlayer, SHEET_URL } from '../../support/sheet';

const getEngineState = () => getActiveSession().getState();

/** Four bars with two drum tracks, a bass track and a chorus from bar 3. */
function buildBandMidi() {
  const score = buildPatternScore({ title: 'Band', bpm: 120, rows: { kick: 'x-x-', ride: 'x' }, barCount: 4 });
  const selectLane = (name, lane) => ({ name, notes: score.drumParts[0].notes.filter((note) => note.lane === lane) });
  const bassNotes = buildBackingNotes(score.bars, { chords: 'C', figure: '1', lowestPitch: 36, velocity: 90 });
  score.bars[2].section = 'Chorus';
  return buildScoreMidi({
    ...score,
    drumParts: [selectLane('Feet', 'kick'), selectLane('Hands', 'ride')],
    backingTracks: [{ name: 'Bass', program: 33, notes: bassNotes }],
  });
}

describe('results', () => {
  test('an on-time run shows 100 % and a new best', async () => {
    await renderSheetPlayer(buildBackbeatMidi(2));
    await pressButton('Play');
    await playAllNotes();
    expect(screen.getByLabelText('Perfect: 8')).toBeOnTheScreen();
    expect(screen.getByText('New best')).toBeOnTheScreen();
  });

  test('the best accuracy persists after a restart and a worse run', async () => {
    const services = await renderSheetPlayer(buildBackbeatMidi(1));
    await pressButton('Play');
    await playAllNotes();
    await restartApp(services, SHEET_URL);
    await pressButton('Play');
    await playAllNotes(() => 50);
    expect(screen.getByText('Your best is 100 %.')).toBeOnTheScreen();
  });

  test('a paused loop can be finished for its results', async () => {
    await renderSheetPlayer();
    await dragLoop(1, 2);
    await pressButton('Play');
    await playAllNotes();
    await pressButton('Pause');
    await pressButton('Finish');
    expect(screen.getByLabelText('Perfect: 8')).toBeOnTheScreen();
  });

  describe('after missing bars 9–10, "Practise weakest bars"', () => {
    let services;

    beforeEach(async () => {
      services = await renderSheetPlayer(buildBackbeatMidi(11));
      await pressButton('Play');
      await playAllNotes(({ bar }) => (bar === 8 || bar === 9 ? null : 0));
      await pressButton(/Practise weakest bars/);
    });

    test('loops those bars more slowly', () => {
      expect(getEngineState()).toMatchObject({ status: 'countIn', loop: { startBar: 8, endBar: 10 } });
      expect(getEngineState().rate).toBeLessThan(1);
    });

    test('returns to full tempo over clean passes', async () => {
      await startKitReplay(services);
      await advanceTime(40_000);
      expect(getEngineState().rate).toBe(1);
    });

    test('ends with the clean tempo and no slower suggestion', async () => {
      await startKitReplay(services);
      await advanceTime(40_000);
      for (const name of ['Pause', 'Finish']) await pressButton(name);
      expect(screen.getByText('Clean at 100 % speed')).toBeOnTheScreen();
      expect(screen.queryByText(/Loop that part/)).toBeNull();
    });
  });
});

test('the header follows the meter and the tempo of the current bar', async () => {
  const events = [
    { tick: 0, type: 'meter', numerator: 1, denominator: 4 },
    { tick: 0, type: 'tempo', bpm: 65 },
    { tick: 480, type: 'meter', numerator: 3, denominator: 4 },
    { tick: 480, type: 'tempo', bpm: 140 },
    createNote(0, 38),
    createNote(480, 38),
  ];
  await renderSheetPlayer(buildMidiFile([{ events }]));
  await pressButton('Next note');
  expect(screen.getByText(/ · 3\/4 · 140 BPM$/)).toBeOnTheScreen();
});

describe('modes', () => {
  test('Drumless mutes the written part and still judges it', async () => {
    const { audioOutput } = await renderSheetPlayer(buildBackbeatMidi(1));
    await pressControl('switch', 'Drumless');
    await pressButton('Play');
    await playAllNotes();
    expect(audioOutput.getSounds('drum')).toEqual([]);
    expect(screen.getByLabelText('Perfect: 4')).toBeOnTheScreen();
  });

  test('with the metronome off only the count-in clicks', async () => {
    const { audioOutput } = await renderSheetPlayer();
    await pressControl('switch', 'Metronome');
    await pressButton('Play');
    await advanceTime(5000);
    expect(audioOutput.getSounds('click')).toHaveLength(4);
  });

  test('opening the options pauses', async () => {
    await renderSheetPlayer();
    for (const name of ['Play', 'Show controls', 'Options']) await pressButton(name);
    expect(getEngineState().status).toBe('paused');
  });

  test('switching to the highway keeps playback running', async () => {
    await renderSheetPlayer();
    await pressButton('Play');
    await advanceTime(4500);
    await pressButton('Show controls');
    await pressControl('radio', 'Highway');
    expect(screen.getByLabelText('Note highway')).toBeOnTheScreen();
    expect(getEngineState()).toMatchObject({ status: 'playing', barIndex: 1 });
  });
});

describe('navigation', () => {
  test('Next note and Previous note move the playhead by one note', async () => {
    await renderSheetPlayer();
    for (const name of ['Next note', 'Next note', 'Previous note']) await pressButton(name);
    expect(getActiveSession().getPosition().timeMs).toBe(500);
  });

  test('a section row jumps to its first bar', async () => {
    await renderSheetPlayer(buildBandMidi());
    await pressButton('Loop');
    await pressButton('Chorus');
    expect(getEngineState().barIndex).toBe(2);
  });

  test('the loop can be set by bar number', async () => {
    await renderSheetPlayer();
    for (const name of ['Loop', 'Increase last bar', 'Increase first bar', 'Loop bars 2–3']) await pressButton(name);
    expect(getEngineState().loop).toEqual({ startBar: 1, endBar: 3 });
  });
});

describe('tracks', () => {
  test('the selected drum track is the one that is judged, also after a restart', async () => {
    const services = await renderSheetPlayer(buildBandMidi());
    await pressButton('Options');
    await pressControl('radio', 'Hands');
    await restartApp(services, SHEET_URL);
    expect(getActiveSession().notes.map(({ lane }) => lane)).toEqual(['ride', 'ride', 'ride', 'ride']);
  });

  test('a backing track has its own volume', async () => {
    const { audioOutput } = await renderSheetPlayer(buildBandMidi());
    await pressButton('Options');
    await adjustSlider('Bass', -4);
    expect(audioOutput.setBackingVolumes).toHaveBeenLastCalledWith([0.8]);
  });

  test('a muted backing track has volume 0', async () => {
    const { audioOutput } = await renderSheetPlayer(buildBandMidi());
    await pressButton('Options');
    await pressControl('switch', 'Mute Bass');
    expect(audioOutput.setBackingVolumes).toHaveBeenLastCalledWith([0]);
  });
});

describe('a file with a loop, a tempo and a position', () => {
  let services;

  beforeEach(async () => {
    services = await renderSheetPlayer();
    await dragLoop(3, 4);
    await tapBar(4);
    await adjustSlider('Tempo', -4);
    await restartApp(services);
  });

  test('is described by the resume bar', () => {
    expect(screen.getByText('Sheet music · bars 3–4 · 80 %')).toBeOnTheScreen();
  });

  test('reopens with all three', async () => {
    await pressButton('Resume Backbeat');
    expect(getEngineState()).toMatchObject({ barIndex: 3, rate: 0.8, loop: { startBar: 2, endBar: 4 } });
  });
});

describe('kit', () => {
  test('the pads collapse while a kit is connected', async () => {
    await plugKit(await renderSheetPlayer());
    expect(screen.queryByLabelText('Snare pad')).toBeNull();
  });

  test('a disconnect leaves the options open, because they have paused the run', async () => {
    const services = await renderSheetPlayer();
    await plugKit(services);
    for (const name of ['Play', 'Show controls', 'Options']) await pressButton(name);
    await unplugKit(services);
    expect(screen.getByRole('heading', { name: 'Options' })).toBeOnTheScreen();
    expect(getEngineState().status).toBe('paused');
  });
});

test('a link to a file that is not in the library has a Back button', async () => {
  await renderApp(SHEET_URL);
  await pressButton('Back');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

test.each([
  [1000, 1],
  [3000, 0],
])('enabling sight-reading %d ms after Play sets the sight-reading best to %d', async (delayMs, expectedAccuracy) => {
  await startKitReplay(await renderSheetPlayer(buildBackbeatMidi(1)));
  await pressButton('Play');
  await advanceTime(delayMs);
  await pressButton('Show controls');
  await pressControl('switch', 'Sight-reading');
  await waitForRunEnd();
  expect(useHistoryStore.getState().lifetimeStats.bestSightReadingAccuracy).toBe(expectedAccuracy);
});
