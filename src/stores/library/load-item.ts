import type { MidiOptions } from '@/lib/formats/midi/midi-reading';
import { ParseError } from '@/lib/formats/parse-error';
import { createScoreTask } from '@/lib/formats/parse-score';
import { loadSong } from '@/lib/formats/song/load-song';
import type { Song, SongSource } from '@/lib/formats/song/song';
import type { LibraryItem } from '@/lib/library/library-item';
import type { Score } from '@/lib/score/score';
import { runTaskInSlices, type TaskOptions } from '@/lib/task';
import type { FileStore } from '@/services/files/file-store';

import { openSongSource, readSheetBytes } from './item-files';
import { getMidiChoices } from './midi-choices-store';

/** `source.readFile` reads the stems that `song` names. */
export type LoadedSong = { song: Song; source: SongSource };

export async function loadItemSong(
  fileStore: FileStore,
  item: LibraryItem,
  options?: TaskOptions,
): Promise<LoadedSong> {
  if (item.kind !== 'chart') throw new ParseError('unsupported', `item.kind is ${item.kind}; expected chart`);
  const source = await openSongSource(fileStore.libraryDirectory, item);
  return { song: await loadSong(source, options), source };
}

/** Loads sheet music, or the score of a chart. */
export async function loadItemScore(
  fileStore: FileStore,
  item: LibraryItem,
  options?: TaskOptions,
  midiOptions: MidiOptions = getMidiChoices(item),
): Promise<Score> {
  if (item.kind === 'chart') return (await loadItemSong(fileStore, item, options)).song.score;
  const bytes = await readSheetBytes(fileStore.libraryDirectory, item);
  return runTaskInSlices(createScoreTask(bytes, midiOptions), options);
}
