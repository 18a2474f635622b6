import { act, screen } from '@testing-library/react-native';

import { useLibraryStore } from '@/stores/library/library-store';
import { getStorageKey, registerStorageKey } from '@/stores/library/storage-keys-store';
import { useProfileStore } from '@/stores/progress/progress-stores';
import { updateSheetFile, getSheetFile } from '@/stores/sheet-file-store';

import { sendAppToBackground } from '../../../support/app-state';
import { BACKUP_PATH, buildBackupText } from '../../../support/backup-files';
import { createTestServices } from '../../../support/create-test-services';
import { addLibraryFiles, renderAppWithFiles } from '../../../support/library';
import { buildGrooveMidi } from '../../../support/library-files';
import { createMemoryKeyValueStore } from '../../../support/memory-key-value-store';
import { advanceTime, pressButton, renderApp, restartApp } from '../../../support/render-app';
import { readFixtures, toStoredEntries } from '../../../support/storage-fixtures';

const START_DELAY_MS = 2000;
const BACKUP_ROW = '9 Jan 2027, 19:02';

const listFilePaths = ({ fileStore }) => fileStore.libraryDirectory.listFilePaths();

async function renderWithPractice() {
  const { profile, 'practice-history': history } = readFixtures(1);
  const keyValueStore = createMemoryKeyValueStore(toStoredEntries({ profile, 'practice-history': history }));
  return renderApp('/settings/backup', { services: { ...createTestServices(), keyValueStore } });
}

describe('a fresh installation that finds a backup', () => {
  const renderHome = () => renderAppWithFiles('/', { [BACKUP_PATH]: buildBackupText() });

  test('offers it on Home and restores it after confirmation', async () => {
    await renderHome();
    await pressButton('Restore my progress');
    expect(screen.getByRole('group', { name: 'Level: 3' })).toBeOnTheScreen();
    await pressButton('Restore');
    expect(useProfileStore.getState().xp).toBe(230);
    expect(screen.queryByText('We found a backup')).toBeNull();
  });

  test('does not repeat a dismissed offer', async () => {
    const services = await renderHome();
    await pressButton('Dismiss backup offer');
    await restartApp(services);
    expect(screen.queryByText('We found a backup')).toBeNull();
  });

  test('lists no Library item for it', async () => {
    await renderHome();
    expect(useLibraryStore.getState().items).toEqual([]);
  });
});

describe('the automatic backup', () => {
  test('is written when the app goes to the background after practice', async () => {
    const services = await renderWithPractice();
    await sendAppToBackground();
    expect(listFilePaths(services)).toEqual([expect.stringMatching(/^Stickwork Backups\/Stickwork backup .*\.json$/)]);
    expect(screen.getByText(/^Last backup: /)).toBeOnTheScreen();
  });

  test('is not repeated without new practice', async () => {
    const services = await renderWithPractice();
    await advanceTime(START_DELAY_MS);
    const createFile = jest.spyOn(services.fileStore.libraryDirectory, 'createFileFromChunks');
    await sendAppToBackground();
    expect(createFile).not.toHaveBeenCalled();
  });

  test('reports a failure', async () => {
    const { fileStore } = await renderWithPractice();
    jest.spyOn(fileStore.libraryDirectory, 'createFileFromChunks').mockRejectedValue(new Error('disk is full'));
    await advanceTime(START_DELAY_MS);
    expect(screen.getByText(/^Couldn’t back up your progress/)).toBeOnTheScreen();
  });

  test('is not written before any practice', async () => {
    const services = await renderApp('/settings/backup');
    await sendAppToBackground();
    expect(listFilePaths(services)).toEqual([]);
  });
});

test('the backup from before a record was damaged is kept', async () => {
  const services = await renderWithPractice();
  await pressButton('Back up now');
  services.keyValueStore.entries.set('store/profile', 'corrupt');
  await restartApp(services, '/settings/backup');
  await pressButton('Back up now');
  expect(screen.getByText(/^Level 3/)).toBeOnTheScreen();
});

test('a failed backup is shown', async () => {
  const { fileStore } = await renderWithPractice();
  jest.spyOn(fileStore.libraryDirectory, 'createFileFromChunks').mockRejectedValue(new Error('disk is full'));
  await pressButton('Back up now');
  expect(screen.getByText('Couldn’t back up')).toBeOnTheScreen();
});

test('a damaged backup is listed with its cause', async () => {
  await renderAppWithFiles('/settings/backup', { [BACKUP_PATH]: '{' });
  expect(screen.getByText(/This file is damaged/)).toBeOnTheScreen();
});

test('a picked backup file is listed', async () => {
  const { fileStore } = await renderApp('/settings/backup');
  fileStore.setPickerSelection({ 'from old phone.json': buildBackupText() });
  await pressButton('Add a backup file');
  expect(screen.getByRole('button', { name: BACKUP_ROW })).toBeOnTheScreen();
});

test('on Android the backups are listed after the app folder is chosen', async () => {
  const services = createTestServices();
  await services.fileStore.addFiles({ [BACKUP_PATH]: buildBackupText() });
  services.fileStore.setLibraryLocation({ status: 'notChosen' });
  await renderApp('/settings/backup', { services });
  await pressButton('Choose folder');
  expect(screen.getByRole('button', { name: BACKUP_ROW })).toBeOnTheScreen();
});

test('after a restore, an edited file that is copied later under another name has its records', async () => {
  const editedFile = buildGrooveMidi('Rock', { barCount: 4 });
  const getItem = () => useLibraryStore.getState().items[0];
  const oldServices = await renderAppWithFiles('/settings/backup', { 'a.mid': buildGrooveMidi('Rock') });
  act(() => updateSheetFile(registerStorageKey(getItem()), { bestCleanTempo: 85 }));
  await addLibraryFiles(oldServices, { 'a.mid': editedFile });
  await pressButton('Back up now');
  const backupBytes = await oldServices.fileStore.libraryDirectory.readFile(listFilePaths(oldServices)[0]);

  const services = createTestServices();
  await services.fileStore.addFiles({ [BACKUP_PATH]: backupBytes });
  await restartApp(services, '/settings/backup');
  await pressButton(/\d{4}, \d\d:\d\d$/);
  await pressButton('Restore');
  await addLibraryFiles(services, { 'Songs/b.mid': editedFile });
  expect(getSheetFile(getStorageKey(getItem())).bestCleanTempo).toBe(85);
});
