import { assignKitNote } from '@/features/kit/edit-kit';
import { getDrumVoice } from '@/lib/score/voices';
import { readLog } from '@/logging/logger';
import { updateKitTiming, updateKnownKit } from '@/stores/kits/known-kits-store';

import { createFakeMidiInput } from '../../dev/kit/fake-midi-input';
import { createScore } from '../support/engine-simulation';
import { recordInputEvents, recordKitNotes, startKitSimulation } from '../support/kit-simulation';
import { createNote, parseMidiTracks } from '../support/midi-fixtures';

/** Sends the bytes at their score times while `notes` play, and returns the decoded notes and the result. */
async function playBytes(hexByTimeMs, { notes = [], kitSettings = {}, deviceName = 'TD-17', isStepMode } = {}) {
  const kit = await startKitSimulation({ deviceNames: [deviceName] });
  updateKnownKit(deviceName, kitSettings);
  const events = { hits: recordInputEvents('hit'), chokes: recordInputEvents('choke'), kitNotes: recordKitNotes() };
  const engine = kit.startEngine(createScore(notes), { isStepMode });
  for (const [timeMs, hexText] of Object.entries(hexByTimeMs)) kit.sendAt(Number(timeMs), hexText);
  kit.advanceTo(5000);
  return { ...events, result: engine.getResult() };
}

describe('hi-hat edge notes outside General MIDI', () => {
  test.each(['TD-17', 'USB MIDI Interface'])('are closed and open hi-hats from %s', async (deviceName) => {
    const { hits } = await playBytes({ 0: '99 16 50', 500: '99 1A 50' }, { deviceName });
    expect(hits.map(({ voice }) => voice)).toEqual(['hihatClosed', 'hihatOpen']);
  });

  test('are closed and open hi-hats in a file', () => {
    const { notes } = parseMidiTracks([createNote(0, 0x16), createNote(480, 0x1a)]).drumParts[0];
    expect(notes.map(({ lane, articulation }) => getDrumVoice(lane, articulation))).toEqual([
      'hihatClosed',
      'hihatOpen',
    ]);
  });
});

test('the floor tom rim of a Roland module without a profile is tom3', async () => {
  const { result } = await playBytes({ 0: '99 3A 64' }, { notes: [{ timeMs: 0, lane: 'tom3' }], deviceName: 'TD-11' });
  expect(result.accuracy).toBe(1);
});

describe('closing the pedal', () => {
  test('does not break the combo with its stick notes', async () => {
    const { result } = await playBytes(
      { 0: '99 26 64', 500: 'B9 04 5A 99 2C 50', 506: '99 2E 30', 518: '99 2E 22', 1000: '99 26 64' },
      { notes: [{ timeMs: 0 }, { timeMs: 1000 }] },
    );
    expect(result).toMatchObject({ combo: 2, strayCount: 0 });
  });

  test('does not satisfy a stick note', async () => {
    const { result } = await playBytes({ 500: '99 2C 50' }, { notes: [{ timeMs: 500, lane: 'hihat' }] });
    expect(result.counts).toEqual({ perfect: 0, good: 0, miss: 1 });
  });

  test('leaves a simultaneous stick hit valid', async () => {
    const { result } = await playBytes(
      { 500: '99 2C 50', 504: '99 2A 64' },
      { notes: [{ timeMs: 500, lane: 'hihat' }] },
    );
    expect(result.accuracy).toBe(1);
  });
});

test.each(['TD-17', 'USB MIDI Interface'])(
  'controller 4 selects the voice of one hi-hat note from %s',
  async (deviceName) => {
    const { hits } = await playBytes(
      { 0: 'B9 04 5A 99 2E 60', 500: 'B9 04 00 99 2E 60', 900: 'B9 04 7F' },
      { deviceName },
    );
    expect(hits.map(({ voice }) => voice)).toEqual(['hihatClosed', 'hihatOpen']);
  },
);

test('choking a cymbal gives one judged crash and one choke', async () => {
  const { result, chokes } = await playBytes(
    { 0: '99 31 70', 400: '99 31 0C', 410: 'A9 31 7F', 700: 'A9 31 00' },
    { notes: [{ timeMs: 0, lane: 'crash' }] },
  );
  expect(result).toMatchObject({ combo: 1, strayCount: 0 });
  expect(chokes).toEqual(['crash']);
});

test('crosstalk is filtered and a ghost note counts', async () => {
  const { result, kitNotes } = await playBytes(
    { 0: '99 2A 64', 3: '99 26 09', 250: '99 26 18' },
    { notes: [{ timeMs: 0, lane: 'hihat' }, { timeMs: 250 }] },
  );
  expect(kitNotes.map(({ kind }) => kind)).toEqual(['hit', 'belowMinVelocity', 'hit']);
  expect(result).toMatchObject({ combo: 2, strayCount: 0 });
});

describe('a repeated trigger', () => {
  test('after 8 ms is dropped', async () => {
    expect((await playBytes({ 0: '99 26 64', 8: '99 26 1E' })).hits).toHaveLength(1);
  });

  test('after 25 ms is a flam', async () => {
    expect((await playBytes({ 0: '99 26 28', 25: '99 26 6E' })).hits).toHaveLength(2);
  });

  test('has an interval per lane', async () => {
    const kitSettings = { triggerFilters: { kick: { minVelocity: 15, retriggerMs: 40 } } };
    const { hits } = await playBytes({ 0: '99 24 64 26 64', 25: '99 24 64 26 64' }, { kitSettings });
    expect(hits.map(({ lane }) => lane)).toEqual(['kick', 'snare', 'snare']);
  });
});

test.each([
  ['a note-on with velocity 0 is not a second hit', { 0: '99 26 64 99 26 00', 200: '99 26 00' }, 1],
  ['a kit without note-off hits every time', { 0: '99 26 64', 200: '99 26 64', 400: '99 26 64' }, 3],
  ['every channel is accepted', { 0: '90 26 64' }, 1],
])('%s', async (_title, hexByTimeMs, hitCount) => {
  const { kitNotes } = await playBytes(hexByTimeMs);
  expect(kitNotes.map(({ kind }) => kind)).toEqual(Array(hitCount).fill('hit'));
});

describe('real-time bytes', () => {
  test('leave the running status intact', async () => {
    const { hits } = await playBytes({ 0: '99 26 F8 64 FE 24 F8 70' });
    expect(hits).toMatchObject([
      { lane: 'snare', velocity: 100 },
      { lane: 'kick', velocity: 112 },
    ]);
  });

  test('add no note and no log entry in ten minutes', async () => {
    const kit = await startKitSimulation();
    const kitNotes = recordKitNotes();
    const initialLog = await readLog();
    for (let clockIndex = 0; clockIndex < 600 * 48; clockIndex++) {
      kit.sendAt((clockIndex * 1000) / 48, clockIndex % 12 === 0 ? 'F8 FE' : 'F8');
    }
    expect(kitNotes).toEqual([]);
    expect(await readLog()).toEqual(initialLog);
  });
});

test('the messages of one Bluetooth packet are judged at their timestamps', async () => {
  const kit = await startKitSimulation();
  const engine = kit.startEngine(
    createScore([{ timeMs: 500, lane: 'kick' }, { timeMs: 500, lane: 'hihat' }, { timeMs: 500 }]),
  );
  // The operating system unpacks 80 8A 99 24 64 2A 50 99 99 26 5A into these messages.
  kit.sendAt(500, '99 24 64 2A 50', { deliveryMs: 560 });
  kit.sendAt(515, '99 26 5A', { deliveryMs: 560 });
  expect(engine.getResult().hitErrors).toMatchObject([
    { lane: 'kick', errorMs: 0 },
    { lane: 'hihat', errorMs: 0 },
    { lane: 'snare', errorMs: 15 },
  ]);
});

test('a ghost note at velocity 58 is Perfect', async () => {
  const { result } = await playBytes({ 500: '99 26 3A' }, { notes: [{ timeMs: 500, velocity: 30, dynamic: 'ghost' }] });
  expect(result.accuracy).toBe(1);
});

test('a kit keeps its mapping and latency after a restart on another port', async () => {
  const { keyValueStore } = await startKitSimulation();
  assignKitNote('TD-17', 27, { lane: 'crash', zone: 'bow' });
  updateKitTiming({ name: 'TD-17', transport: 'usb' }, { latencyMs: 24 });

  const midiInput = createFakeMidiInput();
  midiInput.store.setState({ devices: [{ id: '28:0', name: 'TD-17', transport: 'usb' }] });
  const kit = await startKitSimulation({ keyValueStore, midiInput });
  const hits = recordInputEvents('hit');
  kit.sendAt(0, '99 1B 64');
  expect(hits).toMatchObject([{ lane: 'crash', latencyMs: 24 }]);
});

describe('a kit without tom2', () => {
  const tomBytes = { 0: '99 30 64', 500: '99 30 64' };
  const options = {
    notes: [
      { timeMs: 0, lane: 'tom1' },
      { timeMs: 500, lane: 'tom2' },
    ],
    kitSettings: { missingLanes: ['tom2'] },
  };

  test('plays its notes on tom1', async () => {
    expect((await playBytes(tomBytes, options)).result).toMatchObject({ accuracy: 1, combo: 2, strayCount: 0 });
  });

  test('completes step mode', async () => {
    expect((await playBytes(tomBytes, { ...options, isStepMode: true })).result.isComplete).toBe(true);
  });
});
