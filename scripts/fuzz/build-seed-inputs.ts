import type { FuzzInput } from './check-input';
import { buildMidiFile, type MidiFileEvent } from '../../src/lib/formats/midi/build-midi-file';
import { writeMxl, writeVariedMusicXml } from '../../test/support/musicxml';
import { buildSngFile } from '../lib/build-sng-file';
import { encodeContents } from '../lib/song-sources';

const SONG_INI = '[song]\nname = <b>Seed</b>\ndelay = -120\npro_drums = True\ncover = art.png\n';

const TEXT_CHART = Object.entries({
  Song: ['Name = "Seed"', 'Offset = 0.25', 'Resolution = 192', 'MusicStream = "mix.ogg"'],
  SyncTrack: ['0 = TS 4', '0 = B 120000', '768 = TS 7 3', '768 = B 93500'],
  Events: ['0 = E "section Intro"'],
  ExpertDrums: ['0 = N 0 0', '0 = N 2 0', '0 = N 66 0', '96 = N 32 0', '192 = E mix_3_drums0d', '192 = N 1 0'],
  EasyDrums: ['768 = S 65 96', '768 = N 1 0', '768 = N 34 0', '816 = N 1 0', '864 = N 5 0'],
})
  .map(([name, lines]) => `[${name}]\n{\n${lines.join('\n')}\n}\n`)
  .join('');

const TIMING_EVENTS: MidiFileEvent[] = [
  { tick: 0, type: 'tempo', bpm: 100 },
  { tick: 0, type: 'meter', numerator: 3, denominator: 4 },
  { tick: 0, type: 'marker', text: 'Intro' },
  { tick: 1440, type: 'tempo', bpm: 140 },
];

function buildNotes(pitches: readonly number[], channel: number): MidiFileEvent[] {
  return pitches.map((pitch, index) => ({ tick: index * 120, type: 'note', pitch, channel, durationTicks: 480 }));
}

/** Returns one small valid input for each MIDI, MusicXML and song format. */
export function buildSeedInputs(): FuzzInput[] {
  const channelEvents: MidiFileEvent[] = [
    { tick: 0, type: 'sysex', payload: [0x41, 0x10, 0x42, 0x12, 0x40, 0x12, 0x15, 0x01, 0x18] },
    { tick: 0, type: 'controller', channel: 0, controller: 7, value: 90 },
    { tick: 0, type: 'program', channel: 0, program: 33 },
  ];
  const sheet = buildMidiFile([
    { name: 'Seed', events: TIMING_EVENTS },
    { events: buildNotes([36, 42, 38, 46, 49], 9) },
    { events: [...channelEvents, ...buildNotes([40, 43], 0), ...buildNotes([45], 1)] },
  ]);
  const chartEvents: MidiFileEvent[] = [
    { tick: 0, type: 'text', text: '[ENABLE_CHART_DYNAMICS]' },
    { tick: 480, type: 'text', text: '[mix 3 drums0d]' },
  ];
  const midiChart = buildMidiFile([
    { events: TIMING_EVENTS },
    { name: 'EVENTS', events: [{ tick: 0, type: 'text', text: '[prc_intro]' }] },
    { name: 'PART DRUMS', events: [...chartEvents, ...buildNotes([110, 98, 95, 109, 126, 97, 97, 60, 101], 0)] },
  ]);
  const songFiles = { 'notes.chart': encodeContents(TEXT_CHART), 'song.ini': encodeContents(SONG_INI) };
  return [
    { fileName: 'sheet.mid', files: { 'sheet.mid': sheet } },
    { fileName: 'sheet.musicxml', files: { 'sheet.musicxml': encodeContents(writeVariedMusicXml()) } },
    { fileName: 'sheet.mxl', files: { 'sheet.mxl': writeMxl(writeVariedMusicXml()) } },
    { fileName: 'notes.mid', files: { 'notes.mid': midiChart } },
    { fileName: 'notes.chart', files: songFiles },
    { fileName: 'song.ini', files: songFiles },
    { fileName: 'song.sng', files: { 'song.sng': buildSngFile({ name: 'Seed' }, { 'notes.mid': midiChart }) } },
  ];
}
