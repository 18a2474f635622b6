import { screen } from '@testing-library/react-native';

import { addLibraryFiles, renderAppWithFiles } from '../../support/library';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { createRunResult, createStepRunResult } from '../../support/progress-state';
import { recordFileRun } from '../../support/record-file-run';
import { pressButton, restartApp } from '../../support/render-app';

describe('a best score in the library', () => {
  const SONG = buildSongDirectory('Drive');
  const EDITED_CHART = buildGrooveChart({ noteCount: 32 });
  const getRow = (title = 'Night Drive') => screen.getByRole('button', { name: title });

  function recordScore(path, score) {
    recordFileRun(path, createRunResult({ score }));
  }

  async function renderPlayedSong() {
    const services = await renderAppWithFiles('/library?kind=chart', SONG);
    recordScore('Drive', 48_250);
    return { services, directory: services.fileStore.libraryDirectory };
  }

  test('follows a song that is moved and renamed', async () => {
    const { directory } = await renderPlayedSong();
    await directory.moveEntry('Drive', 'Favourites/Night Drive (live)');
    await pressButton('Refresh');
    expect(getRow()).toHaveTextContent(/48,250/);
  });

  test('is kept after an edit in place', async () => {
    const { services } = await renderPlayedSong();
    await addLibraryFiles(services, { 'Drive/notes.chart': EDITED_CHART });
    expect(getRow()).toHaveTextContent(/48,250.*0:08/);
  });

  test('is kept after a rename, an edit and another rename', async () => {
    const { services, directory } = await renderPlayedSong();
    await directory.moveEntry('Drive', 'Second');
    await pressButton('Refresh');
    await addLibraryFiles(services, { 'Second/notes.chart': EDITED_CHART });
    await directory.moveEntry('Second', 'Third');
    await pressButton('Refresh');
    expect(getRow()).toHaveTextContent(/48,250/);
  });

  test('returns with a deleted song, also after a restart', async () => {
    const { services, directory } = await renderPlayedSong();
    await directory.deleteEntry('Drive');
    await pressButton('Refresh');
    await restartApp(services, '/library');
    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
    await addLibraryFiles(services, SONG);
    expect(getRow()).toHaveTextContent(/48,250/);
  });

  test('is not inherited by another song at the path that it left', async () => {
    const { services, directory } = await renderPlayedSong();
    await directory.moveEntry('Drive', 'Moved');
    await pressButton('Refresh');
    await addLibraryFiles(services, buildSongDirectory('Drive', { title: 'Sunrise' }));
    expect(getRow('Sunrise')).not.toHaveTextContent(/48,250/);
  });

  test('follows the content when two files swap names', async () => {
    const [rock, funk] = [buildGrooveMidi('Rock'), buildGrooveMidi('Funk')];
    const services = await renderAppWithFiles('/library', { 'a.mid': rock, 'b.mid': funk });
    recordScore('a.mid', 1111);
    recordScore('b.mid', 2222);
    await addLibraryFiles(services, { 'a.mid': funk, 'b.mid': rock });
    expect(getRow('b')).toHaveTextContent(/1,111/);
    expect(getRow('a')).toHaveTextContent(/2,222/);
  });

  test('adds a shortcut above a long list', async () => {
    const files = Object.fromEntries(
      [...'ABCDEFGHI'].map((title) => [`${title}.mid`, buildGrooveMidi(`Beat ${title}`)]),
    );
    await renderAppWithFiles('/library', files);
    recordScore('H.mid', 1000);
    expect(screen.getByRole('button', { name: 'Play H again' })).toBeOnTheScreen();
  });
});

test('the library marks a piece that was completed in step mode', async () => {
  await renderAppWithFiles('/library', { 'Rock.mid': buildGrooveMidi() });
  recordFileRun('Rock.mid', createStepRunResult());
  expect(screen.getByRole('button', { name: 'Rock' })).toHaveTextContent(/Stepped through/);
});
