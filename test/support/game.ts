import { screen } from '@testing-library/react-native';

import { getItemId } from '@/lib/library/library-item';

import { createTestServices } from './create-test-services';
import { createFakeAudioBytes } from './fake-audio-output';
import { renderAppWithFiles } from './library';
import { getActiveSession } from './play-pads';
import { advanceTime } from './render-app';
import { buildChartText, buildChordLines } from './song-fixtures';

const SONG_ID = getItemId('Song');
export const SETUP_URL = `/song/${SONG_ID}`;
export const GAME_URL = `/play/game/${SONG_ID}`;

/** Note types of a .chart. */
const KICK = 0;
const SNARE = 1;
const DOUBLE_KICK = 32;

/** Two bars at 120 BPM, so a bar lasts 2,000 ms. Easy has 4 notes; Expert has 12 and one double kick. */
const CHART = buildChartText({
  SyncTrack: ['0 = B 120000'],
  Events: ['0 = E "section Intro"', '768 = E "section Verse"'],
  EasyDrums: buildChordLines([KICK], [], [SNARE], [], [KICK], [], [SNARE]),
  ExpertDrums: [
    ...buildChordLines(...Array.from({ length: 8 }, (_, beatIndex) => (beatIndex % 2 ? [KICK, SNARE] : [KICK]))),
    `1440 = N ${DOUBLE_KICK} 0`,
  ],
});

export const STEM_BYTES = createFakeAudioBytes(4000);

/** Returns the files of the song "Backbeat" by path. `stems` maps file names to their contents. */
export function buildSongFiles(stems: object = { 'song.ogg': STEM_BYTES, 'drums.ogg': STEM_BYTES }) {
  const files = { 'notes.chart': CHART, 'song.ini': '[song]\nname = Backbeat\nartist = The Paradiddles\n', ...stems };
  return Object.fromEntries(Object.entries(files).map(([name, contents]) => [`Song/${name}`, contents]));
}

export function renderSong(url: string, stems?: object, options = {}) {
  return renderAppWithFiles(url, buildSongFiles(stems), options);
}

/** Like `renderSong`, but the second of the two stems does not load until `finishLoading` is called. */
export async function renderLoadingSong(url: string) {
  const services = createTestServices();
  const { libraryDirectory } = services.fileStore;
  const readFile = libraryDirectory.readFile.bind(libraryDirectory);
  let unblockRead;
  const readUnblocked = new Promise((resolve) => (unblockRead = resolve));
  jest.spyOn(libraryDirectory, 'readFile').mockImplementation(async (path) => {
    if (path.endsWith('song.ogg')) await readUnblocked;
    return readFile(path);
  });
  await renderSong(url, undefined, { services });

  async function finishLoading() {
    unblockRead();
    await advanceTime(0);
  }

  return { ...services, finishLoading };
}

export function getSessionStatus() {
  return getActiveSession().getState().status;
}

/** Returns the value of each slider on the screen by its label. */
export function getSliderValues() {
  return Object.fromEntries(
    screen.queryAllByRole('adjustable').map(({ props }) => [props['aria-label'], props['aria-valuenow']]),
  );
}
