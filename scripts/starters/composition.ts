import { type Accompaniment, buildBackingNotes } from '@/lib/score/accompaniment';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';
import { buildPatternScore, type PatternRows } from '@/lib/score/pattern';
import type { Meter, Score } from '@/lib/score/score';

export const STARTER_ARTIST = 'Stickwork';

export type InstrumentName = 'Bass' | 'Guitar' | 'Keys' | 'Lead';

export type Section = {
  name: string;
  /** One chord per bar; their number is the section's length. */
  chords: string;
  groove: PatternRows;
  /** Replaces the groove in the last bar. */
  fill?: PatternRows;
  /** A crash replaces the first hi-hat or ride stroke. */
  hasCrash?: boolean;
  figures: Partial<Record<InstrumentName, string>>;
};

export type Composition = {
  title: string;
  /** Style and level, shown after the title. */
  description: string;
  /** The base name of the generated assets. */
  slug: string;
  bpm: number;
  meter?: Meter;
  instruments: (Pick<Accompaniment, 'lowestPitch' | 'velocity'> & { name: InstrumentName; program: number })[];
  sections: Section[];
};

function getBarCount({ chords }: Section): number {
  return chords.split(' ').length;
}

function getSectionRow(section: Section, lane: LaneId): string {
  const grooveBars = (section.groove[lane] ?? '-').split('|');
  const bars = Array.from({ length: getBarCount(section) }, (_, index) => grooveBars[index % grooveBars.length].trim());
  if (section.fill) bars[bars.length - 1] = section.fill[lane] ?? '-';
  if (section.hasCrash && lane === 'crash') bars[0] = `x${bars[0].slice(1)}`;
  if (section.hasCrash && (lane === 'hihat' || lane === 'ride')) bars[0] = `-${bars[0].slice(1)}`;
  return bars.join('|');
}

export function buildCompositionScore({ title, bpm, meter, instruments, sections }: Composition): Score {
  const rows = Object.fromEntries(
    LANE_IDS.map((lane) => [lane, sections.map((section) => getSectionRow(section, lane)).join('|')]),
  );
  const score = buildPatternScore({ title, bpm, meter, rows });
  const remainingBars = [...score.bars];
  const sectionBars = sections.map((section) => ({ section, bars: remainingBars.splice(0, getBarCount(section)) }));
  for (const { section, bars } of sectionBars) bars[0].section = section.name;
  const backingTracks = instruments.map(({ name, program, ...voicing }) => ({
    name,
    program,
    notes: sectionBars.flatMap(({ section, bars }) =>
      buildBackingNotes(bars, { ...voicing, chords: section.chords, figure: section.figures[name] ?? '-' }),
    ),
  }));
  return { ...score, artist: STARTER_ARTIST, backingTracks };
}

/** Returns the closing bar: one crash and kick under a held chord. */
export function createEnding(chord: string): Section {
  return {
    name: 'End',
    chords: chord,
    groove: { crash: 'x', kick: 'x' },
    figures: { Bass: '1', Guitar: 'P', Keys: 'C', Lead: '1' },
  };
}
