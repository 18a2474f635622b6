import { screen } from '@testing-library/react-native';

import { buildMidiFile } from '@/lib/formats/midi/build-midi-file';
import { useLibraryStore } from '@/stores/library/library-store';

import { createEighths } from '../../support/midi-fixtures';
import { getActiveSession } from '../../support/play-pads';
import { advanceTime, pressButton, pressControl, restartApp } from '../../support/render-app';
import { renderSheetPlayer, SHEET_URL } from '../../support/sheet';

const getLanes = () => getActiveSession().notes.map((note) => note.lane);

test('a note map chosen in Options is used again after a restart', async () => {
  const services = await renderSheetPlayer(buildMidiFile([{ events: createEighths('36 51') }]));
  await pressButton('Options');
  await pressButton('Note map');
  await pressControl('radio', 'Addictive Drums');
  await advanceTime(100);
  await restartApp(services, SHEET_URL);
  expect(getLanes()).toEqual(['kick', 'hihat']);
});

test('opening a file says how many notes are left out', async () => {
  await renderSheetPlayer(buildMidiFile([{ events: createEighths('36 42 38 42 4 4') }]));
  expect(screen.getByText(/^2 notes are left out/)).toBeOnTheScreen();
});

describe('choosing a track of a file without drums', () => {
  beforeEach(async () => {
    await renderSheetPlayer(
      buildMidiFile([{ name: 'Low', events: createEighths('36 38', { channel: 0, durationTicks: 240 }) }]),
    );
    await pressControl('radio', 'Low');
    await advanceTime(100);
  });

  test('opens the track as drums', () => {
    expect(getLanes()).toEqual(['kick', 'snare']);
  });

  test('clears the parse error of the library item', () => {
    expect(useLibraryStore.getState().items[0].parseError).toBeUndefined();
  });
});
