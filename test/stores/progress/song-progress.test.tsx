import { act, renderHook, screen } from '@testing-library/react-native';

import { loadPersistentStores } from '@/storage/persistent-store';
import { useLibraryStore } from '@/stores/library/library-store';
import { recordSongProgress, useSongProgress } from '@/stores/progress/song-progress-store';

import { addLibraryFiles, renderAppWithFiles } from '../../support/library';
import { buildGrooveChart, buildGrooveMidi, buildSongDirectory } from '../../support/library-files';
import { createMemoryKeyValueStore } from '../../support/memory-key-value-store';
import { createRunResult } from '../../support/progress-state';
import { pressButton, restartApp } from '../../support/render-app';

describe('recordSongProgress', () => {
  const item = { id: 'item', fingerprint: 'content' };
  const recordRun = (fields, difficulty = 'expert') => recordSongProgress(item, difficulty, createRunResult(fields));
  const getProgress = () => renderHook(() => useSongProgress(item)).result.current;

  beforeEach(() => loadPersistentStores(createMemoryKeyValueStore()));

  test('reports a new best only for a higher score', () => {
    expect([500, 500, 400, 600].map((score) => recordRun({ score }))).toEqual([
      { isNewBest: true, previousBestScore: 0 },
      { isNewBest: false, previousBestScore: 500 },
      { isNewBest: false, previousBestScore: 500 },
      { isNewBest: true, previousBestScore: 500 },
    ]);
  });

  test('keeps the best score, accuracy and combo separately', () => {
    recordRun({ score: 900, accuracy: 0.7, maxCombo: 10 });
    recordRun({ score: 800, accuracy: 0.9, maxCombo: 30 });
    expect(getProgress()).toMatchObject([{ bestScore: 900, bestAccuracy: 0.9, maxCombo: 30, playCount: 2 }]);
  });

  test('keeps one entry per difficulty, the latest first', () => {
    recordRun({ score: 900 }, 'expert');
    recordRun({ score: 100 }, 'easy');
    expect(getProgress()).toMatchObject([
      { difficulty: 'easy', bestScore: 100 },
      { difficulty: 'expert', bestScore: 900 },
    ]);
  });

  test.each([{ isComplete: false }, { minRate: 0.9 }, { isStepMode: true }])(
    'counts a play but no best for %j',
    (fields) => {
      expect(recordRun(fields).isNewBest).toBe(false);
      expect(getProgress()).toMatchObject([{ bestScore: 0, playCount: 1 }]);
    },
  );

  test('remembers a completed step-mode run', () => {
    recordRun({ isStepMode: true });
    recordRun({ isComplete: false });
    expect(getProgress()).toMatchObject([{ isStepModeCompleted: true }]);
  });
});

describe('a best score in the library', () => {
  const SONG = buildSongDirectory('Drive');
  const EDITED_CHART = buildGrooveChart({ noteCount: 32 });
  const getRow = (title = 'Night Drive') => screen.getByRole('button', { name: title });

  function recordScore(path, score) {
    const item = useLibraryStore.getState().items.find((candidate) => candidate.path === path);
    act(() => void recordSongProgress(item, 'expert', createRunResult({ score })));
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

  test('survives an edit in place', async () => {
    const { services } = await renderPlayedSong();
    await addLibraryFiles(services, { 'Drive/notes.chart': EDITED_CHART });
    expect(getRow()).toHaveTextContent(/48,250.*0:08/);
  });

  test('survives a rename, an edit and another rename', async () => {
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
    expect(getRow('Rock')).toHaveTextContent(/1,111/);
    expect(getRow('Funk')).toHaveTextContent(/2,222/);
  });

  test('adds a shortcut above a long list', async () => {
    const files = Object.fromEntries(
      [...'ABCDEFGHI'].map((title) => [`${title}.mid`, buildGrooveMidi(`Beat ${title}`)]),
    );
    await renderAppWithFiles('/library', files);
    recordScore('H.mid', 1000);
    expect(screen.getByRole('button', { name: 'Play Beat H again' })).toBeOnTheScreen();
  });
});
