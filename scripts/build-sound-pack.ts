/** Builds the downloadable sound pack in dist. Needs the packages of build-sounds.ts and avldrums.lv2-soundfont. */
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { createTar } from 'nanotar';

import appConfig from '../app.json';
import { SOUND_PACK_DRUM_KIT } from './sounds/sample-sources';
import { writeSampleSets } from './sounds/write-sample-sets';

const STAGING_DIRECTORY = 'dist/sound-pack';
const ARCHIVE_FILE = path.join('dist', path.basename(appConfig.expo.extra.soundPackUrl));
const AVL_COPYRIGHT_FILE = '/usr/share/doc/avldrums.lv2-soundfont/copyright';
const AVL_ATTRIBUTION = `The drums and cymbals, except the hi-hat, are adapted from the Black Pearl kit
of the AVL Drumkits, copyright 2015 Glen MacArthur. They are trimmed, retuned and
adjusted in level, and are distributed under the same licence.`;

/** Extracts the licence text from the package's Debian copyright file, which indents it by one space. */
function readAvlLicence(): string {
  const match = /^License: CC-BY-SA-3\.0\n((?: .*\n)+)/m.exec(readFileSync(AVL_COPYRIGHT_FILE, 'utf8'));
  if (!match) throw new Error(`${AVL_COPYRIGHT_FILE} has no CC-BY-SA-3.0 text`);
  return match[1].replace(/^ (\u2024$)?/gm, '');
}

rmSync(STAGING_DIRECTORY, { recursive: true, force: true });
writeSampleSets({
  outputDirectory: STAGING_DIRECTORY,
  drumKit: SOUND_PACK_DRUM_KIT,
  hasStereoDrums: true,
  instrumentSampleRate: 48_000,
  decaySeconds: 4,
});
writeFileSync(path.join(STAGING_DIRECTORY, 'LICENSE-avl-drumkits.txt'), `${AVL_ATTRIBUTION}\n\n${readAvlLicence()}`);

const entries = readdirSync(STAGING_DIRECTORY).map((name) => ({
  name,
  data: readFileSync(path.join(STAGING_DIRECTORY, name)),
}));
const archive = gzipSync(createTar(entries, { attrs: { mtime: 0 } }));
writeFileSync(ARCHIVE_FILE, archive);
console.log(`Wrote ${ARCHIVE_FILE}: ${entries.length} entries, ${archive.length} bytes`);
