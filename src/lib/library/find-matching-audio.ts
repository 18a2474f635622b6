import type { LibraryItem } from './library-item';
import { normalizeText } from './text-keys';
import { getBaseName, getParentPath, removeExtension } from '../file-path';

/** Ignores letter case, accents, spaces and punctuation. */
function getNameKey(name: string): string {
  return normalizeText(name).replace(/[\s_.,()[\]–-]/g, '');
}

/** Returns the audio file that is named like the file or the title of `scoreItem`, preferably in its directory. */
export function findMatchingAudio(scoreItem: LibraryItem, audioItems: readonly LibraryItem[]): LibraryItem | undefined {
  const { path, title, artist = '' } = scoreItem;
  const nameKeys = [removeExtension(getBaseName(path)), title, artist + title].map(getNameKey);
  const matches = audioItems.filter((item) => !item.parseError && nameKeys.includes(getNameKey(item.title)));
  return matches.find((item) => getParentPath(item.path) === getParentPath(path)) ?? matches.at(0);
}
