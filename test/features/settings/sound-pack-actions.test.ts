import '../../support/mock-app-config';

import {
  cancelSoundPackDownload,
  deleteSoundPack,
  downloadSoundPack,
  restoreSoundPack,
} from '@/features/settings/sound/sound-pack-actions';
import { useSoundPackProblemStore, useSoundPackStore } from '@/features/settings/sound/sound-pack-store';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import appConfig from '../../../app.json';
import { createMemoryFileStore } from '../../../dev/files/memory-file-store';
import { createFakeDownloadSource } from '../../../dev/network/fake-download-source';
import { createFakeNetworkStatus } from '../../../dev/network/fake-network-status';
import { createFakeAudioOutput } from '../../support/fake-audio-output';

let services;
let directory;

beforeEach(async () => {
  jest.useFakeTimers();
  const fileStore = createMemoryFileStore();
  const networkStatus = createFakeNetworkStatus();
  directory = fileStore.privateDirectory;
  const downloadSource = createFakeDownloadSource(directory, networkStatus);
  services = { audioOutput: createFakeAudioOutput(), downloadSource, fileStore, networkStatus };
  updateSettings({ soundPackState: 'none' });
  useSoundPackProblemStore.setState({ problem: null });
  await restoreSoundPack(services);
});

afterEach(() => jest.useRealTimers());

async function runDownload(fault = 'none') {
  services.downloadSource.setFault(fault);
  void downloadSoundPack(services);
  await jest.advanceTimersByTimeAsync(60_000);
}

function getOutcome() {
  return {
    state: useSettingsStore.getState().soundPackState,
    problem: useSoundPackProblemStore.getState().problem,
    filePaths: directory.listFilePaths(),
  };
}

function getActiveSoundPack() {
  return services.audioOutput.setSoundPack.mock.lastCall[0];
}

/** Calls `action` before each write to a path that ends with `pathSuffix`. */
function interceptWrite(pathSuffix, action) {
  const writeFile = directory.writeFile.bind(directory);
  jest.spyOn(directory, 'writeFile').mockImplementation(async (path, bytes) => {
    if (path.endsWith(pathSuffix)) await action();
    return writeFile(path, bytes);
  });
}

/** Suspends the installation permanently at that write, as an app kill does. */
function killAppAtWrite(pathSuffix) {
  interceptWrite(pathSuffix, () => new Promise(() => undefined));
}

test('the download source receives the address in app.json', async () => {
  const downloadFile = jest.spyOn(services.downloadSource, 'downloadFile');
  await runDownload();
  expect(downloadFile.mock.lastCall[0]).toBe(appConfig.expo.extra.soundPackUrl);
});

test('a completed download leaves only the installed pack', async () => {
  await runDownload();
  expect(getOutcome().state).toBe('installed');
  expect(await directory.listDirectory('')).toEqual(['sound-pack']);
});

test('the audio output reads its samples from the installed pack', async () => {
  await runDownload();
  expect(await getActiveSoundPack().readSample('snare.flac')).toEqual(
    await directory.readFile('sound-pack/snare.flac'),
  );
});

test('a double tap starts one download', async () => {
  const downloadFile = jest.spyOn(services.downloadSource, 'downloadFile');
  void downloadSoundPack(services);
  await runDownload();
  expect(downloadFile).toHaveBeenCalledTimes(1);
});

test('an offline retry keeps the failed state', async () => {
  await runDownload('refuse');
  services.networkStatus.setOnline(false);
  await runDownload();
  expect(getOutcome()).toEqual({ state: 'failed', problem: 'transfer', filePaths: [] });
  expect(useSoundPackStore.getState().isOffline).toBe(true);
});

test('a stalled download stays in the downloading state', async () => {
  await runDownload('stall');
  expect(getOutcome().state).toBe('downloading');
});

test('a stalled download that resumes installs the pack', async () => {
  await runDownload('stall');
  services.downloadSource.setFault('none');
  await jest.runAllTimersAsync();
  expect(getOutcome().state).toBe('installed');
});

test('cancelling a stalled download ends in none with no file', async () => {
  await runDownload('stall');
  cancelSoundPackDownload();
  await jest.runAllTimersAsync();
  expect(getOutcome()).toEqual({ state: 'none', problem: null, filePaths: [] });
});

test('cancelling during unpacking ends in none with no file', async () => {
  interceptWrite('snare.flac', cancelSoundPackDownload);
  await runDownload();
  expect(getOutcome()).toEqual({ state: 'none', problem: null, filePaths: [] });
});

test.each([
  ['refuse', 'transfer'],
  ['drop', 'transfer'],
  ['corrupt', 'archive'],
  ['escapingEntry', 'archive'],
])('the %s fault ends in failed with no file', async (fault, problem) => {
  await runDownload(fault);
  expect(getOutcome()).toEqual({ state: 'failed', problem, filePaths: [] });
});

test.each([
  ['sound-pack.download', 'transfer'],
  ['tom2.flac', 'storage'],
])('a full disk while writing %s ends in failed with no file', async (fileName, problem) => {
  interceptWrite(fileName, () => Promise.reject(new Error('ENOSPC (No space left on device)')));
  await runDownload();
  expect(getOutcome()).toEqual({ state: 'failed', problem, filePaths: [] });
});

test('an archive over 200 MB fails without being read', async () => {
  jest.spyOn(directory, 'getEntryInfo').mockResolvedValueOnce({ size: 200 * 1024 * 1024 + 1 });
  const readFile = jest.spyOn(directory, 'readFileRange');
  await runDownload();
  expect(getOutcome()).toEqual({ state: 'failed', problem: 'archive', filePaths: [] });
  expect(readFile).not.toHaveBeenCalled();
});

test('a restart during the transfer ends in failed with no file', async () => {
  await runDownload('stall');
  jest.clearAllTimers();
  await restoreSoundPack(services);
  expect(getOutcome()).toEqual({ state: 'failed', problem: 'interrupted', filePaths: [] });
});

test('a restart during unpacking ends in failed with no file', async () => {
  killAppAtWrite('tom2.flac');
  await runDownload();
  await restoreSoundPack(services);
  expect(getOutcome()).toEqual({ state: 'failed', problem: 'interrupted', filePaths: [] });
});

test('a restart between the rename and saving the state ends in installed', async () => {
  await runDownload();
  updateSettings({ soundPackState: 'downloading' });
  await restoreSoundPack(services);
  expect(getOutcome().state).toBe('installed');
});

test.each(['sound-pack', 'sound-pack/ride.flac'])('a purge of %s ends in none with no file', async (path) => {
  await runDownload();
  await directory.deleteEntry(path);
  await restoreSoundPack(services);
  expect(getOutcome()).toEqual({ state: 'none', problem: 'purged', filePaths: [] });
});

test('unreadable storage at start-up selects the bundled voices', async () => {
  await runDownload();
  directory.failPath('');
  await restoreSoundPack(services);
  expect(getActiveSoundPack()).toBeNull();
});

test('deleting the pack ends in none with no file', async () => {
  await runDownload();
  await deleteSoundPack(services);
  expect(getOutcome()).toEqual({ state: 'none', problem: null, filePaths: [] });
});

test('deleting the pack restores the bundled voices', async () => {
  await runDownload();
  await deleteSoundPack(services);
  expect(getActiveSoundPack()).toBeNull();
});
