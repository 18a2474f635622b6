import { readFileSync } from 'node:fs';

import { zipSync } from 'fflate';

import { getItemId } from '@/lib/library/library-item';

import { buildSngFile } from '../../scripts/lib/build-sng-file';
import { buildPatternMidi } from '../../test/support/build-pattern-midi';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../test/support/library-files';
import { addLibraryFiles, copyToLibraryDirectory } from '../support/library';
import { getButton, runInDeveloperPanel, seedStore } from '../support/preview-test';
import { defineScreenshotTour } from '../support/screenshots';

const GROOVES = {
  'Bossa Nova Study': { ride: 'xxxxxxxx', snare: 'x--x--x-', kick: 'x--xx--x' },
  'Half-Time Shuffle': { hihat: 'x-xx-xx-xx-x', snare: '------x-----', kick: 'x----x-----x' },
  'Linear Funk': { hihat: '-xx--x-x-xx--x-x', snare: '----x-------x---', kick: 'x--x--x-x--x--x-' },
  'Rock Beat 2': { hihat: 'xxxxxxxx', snare: '--x---x-', kick: 'x---xx--' },
  'Rock Beat 10': { crash: 'x-------', tom3: '-xxxxxxx', snare: '--x---x-', kick: 'x--x-x--' },
  'Slow Blues': { ride: 'xxxxxxxxxxxx', snare: '---x-----x--', kick: 'x----xx-----' },
};
const SONGS = [
  ['Night Drive', 'The Paradiddles'],
  ['Glass Harbour', 'Harbour Lights'],
  ['Copper Sky', 'Backbeat Union'],
  ['An Unreasonably Long Song Title (Live at the Town Hall, 1999)', 'The Extended Name Orchestra and Chorus'],
  ['Static Bloom', 'Ghost Notes'],
  ['Paper Tigers', 'Rimshot'],
  ['Low Tide', 'Harbour Lights'],
  ['Afterglow', 'The Paradiddles'],
  ['Voltage', 'Double Stroke'],
  ['Café Électrique', 'Les Balais'],
  ['Wildfire', 'Rimshot'],
];
const PLAYED_SONG_COUNT = 6;
const COVER = readFileSync('assets/images/icon.png');

function buildFiles() {
  const files = {
    'Damaged download.mid': buildGrooveMidi().slice(0, 10),
    'Lessons/Slow Blues.mid': buildGrooveMidi(),
    'Song pack.zip': 'PK',
    'Method book.pdf': '%PDF',
    'Funk loop.mp3': 'audio',
    'Songs/0/album.png': COVER,
    'Songs/packed.sng': buildSngFile(
      { name: 'Midnight Run', artist: 'Double Stroke' },
      { 'notes.chart': buildGrooveChart({ noteCount: 800 }), 'album.png': COVER },
    ),
  };
  for (const [index, [title, rows]] of Object.entries(GROOVES).entries()) {
    const path = `${title.startsWith('Rock') ? 'Groove pack/Rock' : 'Groove pack'}/${title}.mid`;
    files[path] = buildPatternMidi({ title, rows, bpm: 72 + 9 * index, barCount: 24 + 8 * index });
  }
  for (const [index, [title, artist]] of SONGS.entries()) {
    const chart = buildGrooveChart({ bpm: 96 + 7 * index, noteCount: 600 + 70 * index });
    Object.assign(files, buildSongDirectory(`Songs/${index}`, { title, artist, chart }));
  }
  return files;
}

async function seedScores(page) {
  const itemIds = Array.from({ length: PLAYED_SONG_COUNT }, (_, index) => getItemId(`Songs/${index}`));
  const createProgress = (itemId, index) => ({
    itemId,
    difficulty: 'expert',
    bestScore: 148_250 - 23_400 * index,
    bestAccuracy: 0.98 - 0.05 * index,
    maxCombo: 120,
    playCount: index === 1 ? 3 : 1,
    lastPlayedAt: new Date(Date.UTC(2027, 0, 9 - index)).toISOString(),
    isStepModeCompleted: index % 2 === 1,
  });
  const keysByItemId = Object.fromEntries(itemIds.map((itemId) => [itemId, itemId]));
  await seedStore(page, 'storage-keys', { keysByItemId, keysByFingerprint: {}, keysByFormerItemId: {} });
  await seedStore(page, 'song-progress', {
    progressByStorageKey: Object.fromEntries(itemIds.map((itemId, index) => [itemId, [createProgress(itemId, index)]])),
  });
}

defineScreenshotTour('library', async (page, captureScreen) => {
  await page.goto('/library');
  await getButton(page, 'Add starter songs').waitFor();
  await captureScreen('library-empty');

  await addLibraryFiles(page, buildFiles());
  await seedScores(page);
  await page.reload();
  await page.getByRole('switch', { name: 'Favourites' }).click();
  await captureScreen('library-no-favourites');

  await getButton(page, 'Show all').click();
  await page.getByRole('checkbox', { name: 'Favourite: Bossa Nova Study' }).click();
  await captureScreen('library-sheet-music');

  await page.getByRole('switch', { name: 'Folders' }).click();
  await getButton(page, 'Folder: Groove pack').click();
  await captureScreen('library-folder');
  await page.getByRole('switch', { name: 'Folders' }).click();

  await getButton(page, 'Damaged download').click();
  await captureScreen('library-file-error');
  await getButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Songs' }).click();
  await captureScreen('library-songs');

  await getButton(page, 'Sort: Title').click();
  await captureScreen('library-sort');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add music').click();
  await captureScreen('library-add');
  await getButton(page, 'Close').click();

  await page.getByRole('textbox', { name: 'Search' }).fill('pack.zip');
  await getButton(page, 'Song pack').click();
  await captureScreen('library-archive');
  await getButton(page, 'Close').click();

  await page.getByRole('textbox', { name: 'Search' }).fill('polka');
  await getButton(page, 'Clear search').waitFor();
  await captureScreen('library-no-matches');
});

/** Makes the preview's writes to a path that contains `pathPart` never end, which keeps their task on screen. */
function stallWrites(page, pathPart) {
  return page.evaluate((text) => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function putWithoutEnd(value, path) {
      if (path.includes(text)) Object.defineProperty(this.transaction, 'oncomplete', { set: () => undefined });
      return put.call(this, value, path);
    };
  }, pathPart);
}

defineScreenshotTour('library scan', async (page, captureScreen) => {
  const archive = zipSync({ 'Rock.mid': buildGrooveMidi() });
  await addLibraryFiles(page, { 'Linear Funk.mid': buildGrooveMidi(), 'Rock grooves.zip': archive });
  await page.reload();
  await copyToLibraryDirectory(page, { 'Slow Blues.mid': buildGrooveMidi('', { bpm: 60 }) });
  await stallWrites(page, 'library-index');
  await getButton(page, 'Refresh').click();
  await getButton(page, 'Stop refreshing').waitFor();
  await captureScreen('library-scanning');

  await page.goto('/library?kind=chart');
  await stallWrites(page, 'Rock.mid');
  await getButton(page, 'Rock grooves').click();
  await getButton(page, 'Unpack').click();
  await getButton(page, 'Cancel unpacking').waitFor();
  await captureScreen('library-unpacking');
});

defineScreenshotTour('library on Android', async (page, captureScreen) => {
  await page.goto('/library');
  await runInDeveloperPanel(page, () => page.getByRole('switch', { name: 'Simulate Android' }).click());
  await getButton(page, 'Refresh').click();
  await captureScreen('library-choose-folder');

  await getButton(page, 'Choose folder').click();
  await runInDeveloperPanel(page, () => getButton(page, 'Revoke directory access').click());
  await page.getByText('Your library is up to date.').waitFor({ state: 'hidden' });
  await getButton(page, 'Refresh').click();
  await captureScreen('library-access-lost');
});
