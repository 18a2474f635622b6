/** A description of a tab that the fixture writers turn into a file of any Guitar Pro version. */
export type Tab = {
  title?: string;
  artist?: string;
  /** The default is 120. */
  bpm?: number;
  /** GPIF only. */
  hasPickupBar?: boolean;
  /** The marks of each bar; bars without an entry have none. */
  marks?: BarMarks[];
  tracks: TabTrack[];
};

export type BarMarks = {
  /** Stays in force until the next one. The default is 4/4. */
  meter?: [numerator: number, denominator: number];
  section?: string;
  isRepeatStart?: boolean;
  passCount?: number;
  endsWithDoubleBar?: boolean;
  /** One-based pass numbers. */
  endings?: number[];
  /** GPIF names. Version 5 and later. */
  directions?: string[];
  /** GPIF name. Versions 3 and 4 apply the first bar's to the whole song. */
  tripletFeel?: string;
};

export type TabTrack = {
  name?: string;
  /** Absent in a drum track. */
  program?: number;
  /** 0 to 16. */
  volume?: number;
  capoFret?: number;
  /** Adds an empty second staff. GPIF only. */
  isGrandStaff?: boolean;
  bars: TabBar[];
};

/** `secondVoice` needs version 5 or later, and `simileMark` GPIF. */
export type TabBar = { beats: TabBeat[]; secondVoice?: TabBeat[]; simileMark?: string };

export type Tuplet = [noteCount: number, replacedCount: number];

export type TabBeat = {
  /** 1 is a whole note, 4 a quarter. */
  noteValue: number;
  notes: TabNote[];
  isDotted?: boolean;
  tuplet?: Tuplet;
  /** GPIF only. */
  secondaryTuplet?: Tuplet;
  /** Version 4 and later. */
  tremoloSlashCount?: number;
  /** 1 (ppp) to 8 (fff). */
  dynamicLevel?: number;
  /** Changes that take effect at this beat. */
  mix?: { bpm?: number; program?: number; volume?: number };
  /** Adds every record of versions 3 to 5 that the parser skips: chord diagram, text, strum, bend, trill and more. */
  hasSkippedRecords?: boolean;
};

export type TabNote = {
  /** The input id in a drum track. */
  fret: number;
  /** 0 is the highest string. The default is the note's index in its beat. */
  stringIndex?: number;
  /** Versions 3 to 5 store only the first. */
  graceFrets?: number[];
  isGraceOnBeat?: boolean;
  marks?: ('tied' | 'ghost' | 'accent' | 'dead' | 'palmMute' | 'letRing' | 'staccato' | 'naturalHarmonic')[];
};

export const DEFAULT_BPM = 120;
export const DEFAULT_TRACK_VOLUME = 13;
/** Standard guitar tuning, highest string first. */
export const TUNING = [64, 59, 55, 50, 45, 40];

export const KICK = 35;
export const SNARE = 38;
export const HI_HAT = 42;
export const LOW_TOM = 45;

/** A number represents a plain note with that fret. Without notes the beat is a rest. */
export function createBeat(noteValue: number, notes: (number | TabNote)[], options: Partial<TabBeat> = {}): TabBeat {
  return { noteValue, notes: notes.map((note) => (typeof note === 'number' ? { fret: note } : note)), ...options };
}

export function repeatItem<Item>(item: Item, count: number): Item[] {
  return Array.from({ length: count }, () => item);
}

export function getMeter({ marks = [] }: Tab, barIndex: number): [number, number] {
  return marks.slice(0, barIndex + 1).findLast(({ meter }) => meter)?.meter ?? [4, 4];
}

/** An eighth-note rock beat, 12 kit notes per bar, with a bass line in quarter notes. */
export function createRockTab({ barCount = 4, ...fields }: Omit<Tab, 'tracks'> & { barCount?: number } = {}): Tab {
  const halfBar = [[HI_HAT, KICK], [HI_HAT], [HI_HAT, SNARE], [HI_HAT]].map((notes) => createBeat(8, notes));
  const bassBeats = repeatItem(createBeat(4, [{ fret: 0, stringIndex: 5 }]), 4);
  return {
    title: 'Rock Beat',
    ...fields,
    tracks: [
      { name: 'Bass', program: 33, bars: repeatItem({ beats: bassBeats }, barCount) },
      { name: 'Drums', bars: repeatItem({ beats: [...halfBar, ...halfBar] }, barCount) },
    ],
  };
}
