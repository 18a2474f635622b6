import { screen } from '@testing-library/react-native';

import { buildMidiFile } from '../../src/lib/formats/midi/build-midi-file';
import { createFakeAudioBytes } from '../support/fake-audio-output';
import { GAME_URL, renderSong } from '../support/game';
import { startKitReplay } from '../support/kit';
import { createNote } from '../support/midi-fixtures';
import { advanceTime, pressButton } from '../support/render-app';
import { renderSheetPlayer } from '../support/sheet';

test('the game skips a long outro and saves the score', async () => {
  await startKitReplay(await renderSong(GAME_URL, { 'song.ogg': createFakeAudioBytes(30_000) }));
  await advanceTime(7000);
  await pressButton('Skip to results');
  expect(screen.getByText('New best')).toBeOnTheScreen();
});

test('the sheet player offers the skip only after the last note', async () => {
  const bassNote = createNote(0, 40, { channel: 0, durationTicks: 480 * 40 });
  const bytes = buildMidiFile([{ events: [createNote(0, 38), createNote(1920, 38)] }, { events: [bassNote] }]);
  await startKitReplay(await renderSheetPlayer(bytes));
  await pressButton('Play');
  await advanceTime(3000);
  expect(screen.queryByRole('button', { name: 'Skip to results' })).toBeNull();
  await advanceTime(2000);
  await pressButton('Skip to results');
  expect(screen.getByText('New best')).toBeOnTheScreen();
});
