import { screen, within } from '@testing-library/react-native';

import { convertToAudioTimeMs } from '@/lib/engine/timeline';

import { buildSongFiles, renderSong, SETUP_URL } from '../../support/game';
import { renderAppWithFiles } from '../../support/library';
import { getActiveSession, playAllNotes, tapPads, waitForPlaySegment } from '../../support/play-pads';
import { advanceTime, PHONE_WINDOW, pressButton, pressControl } from '../../support/render-app';
import { buildChartText, buildChordLines } from '../../support/song-fixtures';

/** Note types of a .chart: the green pad, its cymbal marker and the yellow pad. */
const CRASH = [4, 68];
const TOM_1 = [2];

function getPadNames() {
  return screen.getAllByLabelText(/ pad$/).map(({ props }) => props['aria-label']);
}

function getEasyTile() {
  return within(screen.getByRole('radio', { name: 'Easy' }));
}

test('a phone without a kit suggests wide lanes and an automatic kick, which one tap applies', async () => {
  await renderSong(SETUP_URL, undefined, { window: PHONE_WINDOW });
  await pressButton('Use them');
  await pressButton('Play');
  expect(getPadNames()).toEqual(['Cymbals pad', 'Snare pad', 'Toms pad']);
});

test('a tablet makes no suggestion', async () => {
  await renderSong(SETUP_URL);
  expect(screen.queryByRole('button', { name: 'Use them' })).toBeNull();
});

test('the wide pads play a crash and a high tom', async () => {
  const chart = buildChartText({ SyncTrack: ['0 = B 120000'], ExpertDrums: buildChordLines(CRASH, TOM_1) });
  await renderAppWithFiles(SETUP_URL, { ...buildSongFiles(), 'Song/notes.chart': chart });
  await pressControl('switch', 'Four wide lanes');
  await pressButton('Play');
  await advanceTime(convertToAudioTimeMs(await waitForPlaySegment(), 0) - performance.now());
  tapPads('Cymbals');
  await advanceTime(500);
  tapPads('Toms');
  await advanceTime(100);
  expect(getActiveSession().getResult().counts).toEqual({ perfect: 2, good: 0, miss: 0 });
});

test('a best with the automatic kick is not shown without it', async () => {
  await renderSong('/library?kind=chart');
  await pressButton('Backbeat');
  await pressControl('switch', 'Automatic kick');
  await pressButton('Play');
  await playAllNotes();
  await pressButton('Done');
  expect(getEasyTile().getByText('200')).toBeOnTheScreen();
  await pressControl('switch', 'Automatic kick');
  expect(getEasyTile().getByText('No score')).toBeOnTheScreen();
});
