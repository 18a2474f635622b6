import type { Tab } from './tab';
import { writeBinary } from './write-binary';
import { writeBcfz, writeZip } from './write-containers';
import { writeGpif } from './write-gpif';

const WRITERS = {
  gp: (tab: Tab) => writeZip(writeGpif(tab, 7)),
  gpx: (tab: Tab) => writeBcfz(writeGpif(tab, 6)),
  'gp5.10': (tab: Tab) => writeBinary(tab, { version: 510 }),
  'gp5.00': (tab: Tab) => writeBinary(tab, { version: 500 }),
  gp4: (tab: Tab) => writeBinary(tab, { version: 406 }),
  gp3: (tab: Tab) => writeBinary(tab, { version: 300 }),
};

export type GuitarProFormat = keyof typeof WRITERS;

/** Newest first. */
export const GUITAR_PRO_FORMATS = Object.keys(WRITERS) as GuitarProFormat[];

/** Returns `oldestFormat` and every newer format. */
export function getFormatsSince(oldestFormat: GuitarProFormat): GuitarProFormat[] {
  return GUITAR_PRO_FORMATS.slice(0, GUITAR_PRO_FORMATS.indexOf(oldestFormat) + 1);
}

export function buildGuitarPro(tab: Tab, format: GuitarProFormat = 'gp'): Uint8Array {
  return WRITERS[format](tab);
}

/** Builds a password-protected .gp file, whose score entry is not XML. */
export function buildLockedGuitarPro(lockEntryName = 'openLocked'): Uint8Array {
  return writeZip('ciphertext', { [lockEntryName]: new Uint8Array(16) });
}
