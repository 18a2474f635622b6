import { readFileSync } from 'node:fs';
import path from 'node:path';

import { retimeScore } from '@/lib/audio/retime-score';
import { parseScore } from '@/lib/formats/parse-score';
import { GENERAL_MIDI_KIT } from '@/lib/score/general-midi';
import type { LaneId } from '@/lib/score/lanes';
import type { NoteEvent, Score } from '@/lib/score/score';

import { findScoreViolation } from '../../scripts/lib/find-score-violation';
import { readCorpusFiles } from '../../scripts/lib/song-sources';
import { getParseOutcome } from '../support/guitar-pro/parse-tab';

const TOLERANCE_MS = 1;
const MAX_GRACE_DISTANCE_MS = 250;
const MAX_GRACE_DELAY_MS = 120;

type ExpectedFile = {
  caveats?: string[];
  drumTracks: { notes: [timeMs: number, key: number, kind?: 'grace' | 'tremolo'][] }[];
};
type ExpectedNote = { timeMs: number; lane: LaneId; kind?: 'grace' | 'tremolo' };

type Deviation = {
  /** The lanes of the notes, in time order, that only the reference plays. */
  referenceOnlyLanes?: LaneId[];
  /** The number of leading drum tracks that hold no kit instrument. */
  auxiliaryTrackCount?: number;
  /** One-based bars in which the reference's times are wrong. */
  mistimedBarNumbers?: number[];
};

/** The reference outputs the jingle bell and bell tree as the ride bell. */
const THREE_BELLS: Deviation = { referenceOnlyLanes: ['ride', 'ride', 'ride'] };

/** Every entry but those for the bells restates a caveat of its file. */
const DEVIATIONS: Partial<Record<string, Deviation>> = {
  'articulations.gp': THREE_BELLS,
  'derived-dc-al-fine.gp': THREE_BELLS,
  'derived-ds-al-coda.gp': THREE_BELLS,
  'drum-tabs.gp': { referenceOnlyLanes: ['ride', 'ride'] },
  'all-percussion.gpx': { auxiliaryTrackCount: 20 },
  'eric.gp5': { referenceOnlyLanes: ['ride'] },
  'percussion-all.gp5': {
    referenceOnlyLanes: ['hihat', 'ride', 'crash', 'snare', 'snare', 'snare', 'snare', 'ride', 'ride'],
  },
  'suppers-ready.gp': { mistimedBarNumbers: [97, 360, 361, 362, 363, 460, 470, 474, 477, 483, 486, 488] },
};

function getKitNotes({ drumTracks }: ExpectedFile, { auxiliaryTrackCount }: Deviation): ExpectedNote[] {
  return drumTracks
    .slice(auxiliaryTrackCount)
    .flatMap((track) => track.notes)
    .flatMap(([timeMs, key, kind]) => {
      const kitNote = GENERAL_MIDI_KIT[key];
      return kitNote ? { timeMs, kind, lane: kitNote.lane } : [];
    });
}

function getDelayedNoteCount({ caveats = [] }: ExpectedFile): number {
  return Number(/(\d+) main notes are delayed/.exec(caveats.join())?.[1] ?? 0);
}

/** Returns true when `expected` is a grace or roll stroke that `note` represents. */
function isOrnamentStroke({ timeMs, lane, kind }: ExpectedNote, note: NoteEvent): boolean {
  if (!kind || !note.ornament || (lane !== note.lane && lane !== note.graceLane)) return false;
  if (kind === 'grace') return Math.abs(note.timeMs - timeMs) <= MAX_GRACE_DISTANCE_MS;
  return timeMs > note.timeMs && timeMs < (note.rollEndMs ?? 0);
}

/** Pairs notes one to one by lane and time, and returns what remains on each side. */
function pairNotes(actualNotes: NoteEvent[], expectedNotes: ExpectedNote[]) {
  const extraNotes = [...actualNotes];
  const takeActualNote = ({ timeMs, lane }: ExpectedNote, maxDelayMs: number, maxLeadMs = TOLERANCE_MS): boolean => {
    const index = extraNotes.findIndex(
      (note) => note.lane === lane && note.timeMs >= timeMs - maxDelayMs && note.timeMs <= timeMs + maxLeadMs,
    );
    return index >= 0 && extraNotes.splice(index, 1).length > 0;
  };
  const unpairedNotes = expectedNotes
    .filter((expected) => !takeActualNote(expected, TOLERANCE_MS))
    .filter((expected) => !actualNotes.some((note) => isOrnamentStroke(expected, note)))
    // A grace stroke that no main note can carry is a note of its own at the written time.
    .filter((expected) => !(expected.kind === 'grace' && takeActualNote(expected, 0, MAX_GRACE_DISTANCE_MS)));
  // An on-beat grace note has already taken the flam that represents its delayed main note.
  const isDelayed = (expected: ExpectedNote): boolean =>
    takeActualNote(expected, MAX_GRACE_DELAY_MS) ||
    actualNotes.some(({ timeMs, lane, ornament }) => {
      const delayMs = expected.timeMs - timeMs;
      return ornament && lane === expected.lane && delayMs > TOLERANCE_MS && delayMs <= MAX_GRACE_DELAY_MS;
    });
  const missingNotes = unpairedNotes.filter((expected) => !isDelayed(expected));
  return { extraNotes, missingNotes, delayedNoteCount: unpairedNotes.length - missingNotes.length };
}

/** The reference's mistimed notes extend into the following bar, so that bar is excluded too. */
function createTimeFilter({ bars }: Score, { mistimedBarNumbers = [] }: Deviation) {
  return ({ timeMs }: { timeMs: number }): boolean =>
    mistimedBarNumbers.every(
      (barNumber) =>
        timeMs < bars[barNumber - 1].startMs - TOLERANCE_MS || timeMs >= bars[barNumber].endMs - TOLERANCE_MS,
    );
}

const directory = path.join(process.env.CORPUS_DIRECTORY ?? '', 'guitar-pro');
const files = Object.entries(readCorpusFiles(directory)).map(([fileName, bytes]) => {
  const expectedFile: ExpectedFile = JSON.parse(
    readFileSync(path.join(directory, `${fileName}.expected.json`), 'utf8'),
  );
  const deviation = DEVIATIONS[fileName] ?? {};
  return { fileName, bytes, expectedFile, deviation, expectedNotes: getKitNotes(expectedFile, deviation) };
});

describe.each(files.filter(({ expectedNotes }) => expectedNotes.length > 0))('$fileName', (file) => {
  const { bytes, expectedFile, deviation, expectedNotes } = file;
  let score: Score;

  beforeAll(() => {
    score = parseScore(bytes);
  });

  test('is a valid Score', () => {
    expect(findScoreViolation(score)).toBeUndefined();
  });

  test('matches the expected kit notes within 1 ms', () => {
    const isCompared = createTimeFilter(score, deviation);
    const actualNotes = score.drumParts.flatMap((part) => part.notes);
    const { extraNotes, missingNotes, delayedNoteCount } = pairNotes(actualNotes, expectedNotes.filter(isCompared));

    expect(extraNotes.filter(isCompared)).toEqual([]);
    expect(missingNotes.map(({ lane }) => lane)).toEqual(deviation.referenceOnlyLanes ?? []);
    expect(delayedNoteCount).toBe(getDelayedNoteCount(expectedFile));
  });
});

test.each(files.filter(({ expectedNotes }) => expectedNotes.length === 0))('$fileName reports noDrums', ({ bytes }) => {
  expect(getParseOutcome(bytes)).toMatchObject({ code: 'noDrums' });
});

test('the bars of canon-embedded-audio.gp lie where alphaTab puts them in its recording', () => {
  const score = parseScore(new Uint8Array(readFileSync(path.join(directory, 'canon-embedded-audio.gp'))));
  const { bars, offsetMs } = retimeScore(score, score.embeddedRecording.syncPoints, 'canon');
  expect([0, 16, 40].map((barIndex) => bars[barIndex].startMs + offsetMs)).toEqual(
    [1653.1, 44_435.4, 73_231.6].map((timeMs) => expect.closeTo(timeMs, 1)),
  );
});
