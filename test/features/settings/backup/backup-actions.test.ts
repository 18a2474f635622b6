import { restoreBackup, writeBackup } from '@/features/settings/backup/backup-actions';
import { listBackups } from '@/features/settings/backup/list-backups';
import { BACKUP_DEFINITIONS } from '@/storage/backup/backup-format';
import { loadPersistentStores, waitForWrites } from '@/storage/persistent-store';
import { useProfileStore } from '@/stores/progress/progress-stores';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';
import { updateSongPreferences } from '@/stores/song-preferences-store';

import { createMemoryFileStore } from '../../../../dev/files/memory-file-store';
import { BACKUP_PATH, buildBackupText } from '../../../support/backup-files';
import { createMemoryKeyValueStore, failKeys } from '../../../support/memory-key-value-store';
import { getStoreState, readCurrentFixtures, readFixtures, toStoredEntries } from '../../../support/storage-fixtures';

jest.useFakeTimers();

const fixtures = readCurrentFixtures();
const mapStores = (getState) => Object.fromEntries(BACKUP_DEFINITIONS.map(({ name }) => [name, getState(name)]));
const getStates = () => mapStores(getStoreState);
const FIXTURE_STATES = mapStores((name) => fixtures[name].state);

async function startInstallation({ records = {}, files = {}, fileStore = createMemoryFileStore() } = {}) {
  const keyValueStore = createMemoryKeyValueStore(toStoredEntries(records));
  await fileStore.addFiles(files);
  await loadPersistentStores(keyValueStore);
  await waitForWrites();
  return { keyValueStore, fileStore, directory: fileStore.libraryDirectory };
}

/** Starts an installation that has its own progress and finds a backup of the fixtures. */
async function startWithOwnProgress(backupText = buildBackupText()) {
  const services = await startInstallation({ files: { [BACKUP_PATH]: backupText } });
  useProfileStore.setState({ xp: 10 });
  for (let index = 0; index < 201; index++) updateSongPreferences(`song-${index}`, { difficulty: 'hard' });
  await waitForWrites();
  return services;
}

const loadStoresFromEntries = (entries) => loadPersistentStores(createMemoryKeyValueStore(Object.fromEntries(entries)));
const readText = async (directory, path) => new TextDecoder().decode(await directory.readFile(path));

describe('writeBackup', () => {
  test('writes a file from which an empty installation restores every store', async () => {
    const { fileStore, directory } = await startInstallation({ records: fixtures });
    await writeBackup(fileStore);
    await restoreBackup(await startInstallation({ fileStore }), directory.listFilePaths()[0]);
    expect(getStates()).toEqual(FIXTURE_STATES);
  });

  test('writes every entry of a store that has several shards', async () => {
    const { fileStore, directory } = await startWithOwnProgress();
    await directory.deleteEntry(BACKUP_PATH);
    await writeBackup(fileStore);
    const { stores } = JSON.parse(await readText(directory, directory.listFilePaths()[0]));
    expect(stores['song-preferences'].state).toHaveLength(201);
  });

  test('omits an invalid entry, so that the file stays usable', async () => {
    const { fileStore, directory } = await startInstallation({ records: fixtures });
    updateSongPreferences('invalid', { recordingOffsetMs: NaN });
    await writeBackup(fileStore);
    await restoreBackup(await startInstallation({ fileStore }), directory.listFilePaths()[0]);
    expect(getStates()).toEqual(FIXTURE_STATES);
  });

  test('replaces the previous backup of this installation', async () => {
    const { fileStore, directory } = await startInstallation();
    await writeBackup(fileStore);
    useProfileStore.setState({ level: 2 });
    await writeBackup(fileStore);
    expect((await listBackups(directory)).backups).toMatchObject([{ level: 2 }]);
  });

  test('keeps the backup of another installation that has the name of its own', async () => {
    const { fileStore, directory } = await startInstallation();
    await writeBackup(fileStore);
    const [path] = directory.listFilePaths();
    await fileStore.addFiles({ [path]: buildBackupText() });
    await writeBackup(fileStore);
    expect(await readText(directory, path)).toBe(buildBackupText());
  });

  test('keeps the previous backup when the write fails', async () => {
    const { fileStore, directory } = await startInstallation();
    await writeBackup(fileStore);
    jest.spyOn(directory, 'createFileFromChunks').mockRejectedValue(new Error('disk is full'));
    expect(await writeBackup(fileStore)).toBe(false);
    expect((await listBackups(directory)).backups).toHaveLength(1);
  });
});

describe('restoreBackup', () => {
  test('replaces the present state, also after a restart', async () => {
    const services = await startWithOwnProgress();
    await restoreBackup(services, BACKUP_PATH);
    await waitForWrites();
    await loadStoresFromEntries(services.keyValueStore.entries);
    expect(getStates()).toEqual(FIXTURE_STATES);
  });

  test('migrates a backup of version 1 records', async () => {
    await restoreBackup(await startWithOwnProgress(buildBackupText({ stores: readFixtures(1) })), BACKUP_PATH);
    for (const name of Object.keys(readFixtures(1))) expect(getStoreState(name)).toEqual(fixtures[name].state);
  });

  test('reads a backup that an editor saved with a BOM', async () => {
    await restoreBackup(await startWithOwnProgress(`\uFEFF${buildBackupText()}\r\n`), BACKUP_PATH);
    expect(getStates()).toEqual(FIXTURE_STATES);
  });

  test('keeps the state of the sound pack on this device', async () => {
    const services = await startWithOwnProgress();
    updateSettings({ soundPackState: 'installed' });
    await restoreBackup(services, BACKUP_PATH);
    expect(useSettingsStore.getState()).toMatchObject({ soundPackState: 'installed', theme: 'paper' });
  });

  test('first writes a restore point that reverts it', async () => {
    const services = await startWithOwnProgress();
    const previousStates = getStates();
    await restoreBackup(services, BACKUP_PATH);
    await writeBackup(services.fileStore);
    const { backups } = await listBackups(services.directory);
    await restoreBackup(services, backups.find(({ isRestorePoint }) => isRestorePoint).path);
    expect(getStates()).toEqual(previousStates);
  });

  test('replaces a record that cannot be read', async () => {
    const services = await startWithOwnProgress();
    failKeys(services.keyValueStore, 'readValue', /^store\/profile/);
    await restoreBackup(services, BACKUP_PATH);
    expect(getStoreState('profile')).toEqual(fixtures.profile.state);
  });

  test('leaves the old or the new state of all stores after a kill at any write', async () => {
    const services = await startWithOwnProgress();
    const previousStates = getStates();
    const { keyValueStore } = services;
    const snapshots = [];
    for (const methodName of ['writeValue', 'removeValue']) {
      const method = keyValueStore[methodName];
      keyValueStore[methodName] = (key, value) =>
        method(key, value).then(() => snapshots.push([...keyValueStore.entries]));
    }
    await restoreBackup(services, BACKUP_PATH);
    await waitForWrites();
    const commitIndex = snapshots.findIndex((entries) => entries.some(([key]) => key === 'staged-commit'));
    expect(commitIndex).toBeGreaterThan(0);
    for (const [index, entries] of snapshots.entries()) {
      await loadStoresFromEntries(entries);
      expect(getStates()).toEqual(index < commitIndex ? previousStates : FIXTURE_STATES);
    }
  });

  test('leaves no staged key', async () => {
    const services = await startWithOwnProgress();
    await restoreBackup(services, BACKUP_PATH);
    await waitForWrites();
    expect([...services.keyValueStore.entries.keys()].filter((key) => key.startsWith('staged'))).toEqual([]);
  });

  test.each([
    ['the database is full', ({ keyValueStore }) => failKeys(keyValueStore, 'writeValue', /^staged\/settings/)],
    [
      'the restore point fails',
      ({ directory }) => jest.spyOn(directory, 'createFileFromChunks').mockRejectedValue(new Error()),
    ],
  ])('changes nothing when %s', async (_, injectFault) => {
    const services = await startWithOwnProgress();
    const previousStates = getStates();
    injectFault(services);
    await expect(restoreBackup(services, BACKUP_PATH)).rejects.toThrow();
    expect(getStates()).toEqual(previousStates);
  });

  const buildBackupWithRecord = (name, record) => buildBackupText({ stores: { ...fixtures, [name]: record } });
  const buildBackupWithState = (name, state) => buildBackupWithRecord(name, { ...fixtures[name], state });
  const [{ value }] = fixtures['song-preferences'].state;
  const excessEntries = Array.from({ length: 50_001 }, (_, index) => ({ key: String(index), value }));

  test.each([
    ['truncated', 'damaged', buildBackupText().slice(0, -40)],
    ['other JSON', 'damaged', '{"name":"song"}'],
    ['without stores', 'damaged', buildBackupText({ stores: {} })],
    ['with one invalid field', 'damaged', buildBackupWithState('profile', { ...fixtures.profile.state, xp: -1 })],
    ['of a newer format', 'newer', buildBackupText({ version: 2, stores: null })],
    ['with a newer store version', 'newer', buildBackupWithRecord('profile', { version: 99, state: {} })],
    ['with an unknown store', 'newer', buildBackupWithRecord('future', { version: 1, state: {} })],
    ['with too many entries', 'tooLarge', buildBackupWithState('song-preferences', excessEntries)],
  ])('rejects a file (%s) as %s and changes nothing', async (_, code, backupText) => {
    const services = await startWithOwnProgress(backupText);
    const previousStates = getStates();
    await expect(restoreBackup(services, BACKUP_PATH)).rejects.toMatchObject({ code });
    expect([getStates(), services.directory.listFilePaths()]).toEqual([previousStates, [BACKUP_PATH]]);
  });

  test('rejects a file over 128 MB without reading it', async () => {
    const services = await startWithOwnProgress();
    jest.spyOn(services.directory, 'getEntryInfo').mockResolvedValue({ isDirectory: false, size: 128_000_001 });
    const readFile = jest.spyOn(services.directory, 'readFile');
    await expect(restoreBackup(services, BACKUP_PATH)).rejects.toMatchObject({ code: 'tooLarge' });
    expect(readFile).not.toHaveBeenCalled();
  });
});

test('listBackups finds a backup at the top level and ignores other JSON files there', async () => {
  const files = { 'stickwork backup copy.JSON': buildBackupText(), 'notes.json': '{}' };
  const { directory } = await startInstallation({ files });
  expect(await listBackups(directory)).toMatchObject({ backups: [{ level: 3 }], unusableBackups: [] });
});
