import type { Score } from '../../score/score';

export const DIFFICULTIES = ['easy', 'medium', 'hard', 'expert'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** One mixer slider each. */
export const STEM_NAMES = ['vocals', 'guitar', 'bass', 'drums', 'song'] as const;
export type StemName = (typeof STEM_NAMES)[number];

/** A song directory or a .sng container. */
export type SongSource = {
  /** The directory or container name, which is the last fallback for the title. */
  name: string;
  /** In their stored spelling. */
  fileNames: readonly string[];
  /** True when `fileNames` includes unrelated music. */
  isShared?: boolean;
  /** The values by lower-case key that a .sng container stores instead of song.ini. */
  metadata?: ReadonlyMap<string, string>;
  getFileSize(fileName: string): Promise<number>;
  readFile(fileName: string): Promise<Uint8Array>;
};

export type Song = {
  /** Has one drum part per difficulty with notes, named by its `Difficulty`, easiest first. */
  score: Score;
  album?: string;
  year?: string;
  charter?: string;
  coverFileName?: string;
  /** The audio files behind each slider. Empty for a chart without audio. */
  stemFileNames: Partial<Record<StemName, string[]>>;
};
