import { BUILT_IN_PROFILES, suggestProfile } from '@/lib/midi/built-in-profiles';
import { findPadTarget } from '@/lib/midi/drum-module-profile';
import { DRUM_MODULES } from '@/lib/midi/drum-modules';
import { getLaneSubstitutions } from '@/lib/midi/lane-substitutions';
import { getTargetVoice } from '@/lib/midi/pad-zones';
import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';
import { LANE_IDS } from '@/lib/score/lanes';
import { getDrumVoice } from '@/lib/score/voices';

test('there are 18 distinct built-in profiles', () => {
  expect(new Set(BUILT_IN_PROFILES.map(({ id }) => id)).size).toBe(18);
});

test.each(BUILT_IN_PROFILES)('$name maps every lane and the pedal', (profile) => {
  expect(new Set(Object.values(profile.mapping))).toEqual(new Set(LANE_IDS));
  expect(findPadTarget(profile, 44)).toEqual({ lane: 'hihat', zone: 'pedal' });
});

test.each(DRUM_MODULES)('$name lists each note once', ({ notes }) => {
  const noteNumbers = Object.values(notes).flatMap((zones) => Object.values(zones).flat());
  expect(new Set(noteNumbers).size).toBe(noteNumbers.length);
});

test('the General MIDI profile sounds the same voices as a file', () => {
  const profile = suggestProfile('');
  const liveVoices = Object.keys(profile.mapping).map((note) => [note, getTargetVoice(findPadTarget(profile, note))]);
  const fileVoices = Object.entries(GENERAL_MIDI_KIT).map(([note, { lane, articulation }]) => [
    note,
    getDrumVoice(lane, articulation),
  ]);
  expect(liveVoices).toEqual(fileVoices);
});

test('a maker profile keeps the General MIDI notes that the maker does not use', () => {
  expect(findPadTarget(suggestProfile('Alesis Crimson II'), 53)).toEqual({ lane: 'ride', zone: 'bell' });
});

test('note 59 is a ride on Roland and a crash on Yamaha', () => {
  expect(['TD-17', 'DTX502'].map((name) => suggestProfile(name).mapping[59])).toEqual(['ride', 'crash']);
});

test.each([
  ['Roland TD-17 MIDI 1', 'roland-td-17'],
  ['td50x', 'roland-td-50'],
  ['DTX Drums', 'yamaha-dtx502'],
  ['Alesis Nitro', 'alesis-nitro'],
  ['Alesis Nitro Max', 'alesis-nitro-max'],
  ['TD-11', 'roland'],
  ['VAD103', 'roland'],
  ['DTX700', 'yamaha'],
  ['Alesis Crimson II', 'alesis'],
  ['Yamaha MD-BT01', 'general-midi'],
  ['Acme Ltd 2', 'general-midi'],
  ['USB MIDI Interface', 'general-midi'],
])('the device name %s suggests %s', (deviceName, profileId) => {
  expect(suggestProfile(deviceName).id).toBe(profileId);
});

test.each([
  [['tom2'], { tom2: 'tom1' }],
  [['tom1', 'tom2'], { tom1: 'tom3', tom2: 'tom3' }],
  [['crash', 'ride'], { crash: 'hihat', ride: 'hihat' }],
  [['crash', 'ride', 'hihat'], { crash: 'snare', ride: 'snare', hihat: 'snare' }],
])('missing lanes %j move to %j', (missingLanes, substitutions) => {
  expect(getLaneSubstitutions(missingLanes)).toEqual(substitutions);
});
