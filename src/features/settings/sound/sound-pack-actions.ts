import { ArchiveError } from '@/lib/archive-error';
import { getErrorMessage } from '@/lib/format-text';
import { MAX_SOUND_PACK_BYTE_COUNT } from '@/lib/sound-pack/unpack-sound-pack';
import { writeLog } from '@/logging/logger';
import type { DownloadProgress } from '@/services/network/download-source';
import type { Services } from '@/services/services';
import type { Settings } from '@/storage/definitions/settings';
import type { SoundPackProblem } from '@/storage/definitions/sound-pack-problem';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

import { getAppConfig } from '../app-config';
import {
  ARCHIVE_PATH,
  deleteTemporaryFiles,
  hasCompletePack,
  installArchive,
  openPack,
  uninstallPack,
} from './sound-pack-files';
import { type InstallProgress, useSoundPackProblemStore, useSoundPackStore } from './sound-pack-store';

type Outcome = { state: Exclude<Settings['soundPackState'], 'downloading'>; problem?: SoundPackProblem | null };

let activeDownload: AbortController | null = null;

function logFailure(operation: string, error: unknown): void {
  writeLog('error', 'sound-pack', `${operation} failed: ${getErrorMessage(error)}`);
}

function setProgress(progress: InstallProgress): void {
  useSoundPackStore.setState({ progress });
}

/** Ends every operation: deletes the temporary files, publishes the state and selects the matching voices. */
async function applyOutcome({ audioOutput, fileStore }: Services, { state, problem = null }: Outcome): Promise<void> {
  await deleteTemporaryFiles(fileStore.privateDirectory).catch((error) => logFailure('deleteTemporaryFiles', error));
  useSoundPackStore.setState({ progress: null, isOffline: false });
  if (problem !== useSoundPackProblemStore.getState().problem) useSoundPackProblemStore.setState({ problem });
  if (state !== useSettingsStore.getState().soundPackState) {
    updateSettings({ soundPackState: state });
    writeLog('info', 'sound-pack', `soundPackState is ${state}`);
  }
  const soundPack = state === 'installed' ? openPack(fileStore.privateDirectory) : null;
  await audioOutput.setSoundPack(soundPack).catch((error) => logFailure('setSoundPack', error));
}

function classifyError(error: unknown): SoundPackProblem {
  if (error instanceof ArchiveError) return 'archive';
  return useSoundPackStore.getState().progress?.phase === 'unpack' ? 'storage' : 'transfer';
}

async function runInstallation({ downloadSource, fileStore }: Services, controller: AbortController): Promise<Outcome> {
  const { signal } = controller;
  const directory = fileStore.privateDirectory;
  let isTooLarge = false;

  function handleTransferProgress(progress: DownloadProgress): void {
    isTooLarge ||= Math.max(progress.receivedByteCount, progress.totalByteCount ?? 0) > MAX_SOUND_PACK_BYTE_COUNT;
    if (isTooLarge) controller.abort();
    else setProgress({ phase: 'transfer', ...progress });
  }

  setProgress({ phase: 'transfer', receivedByteCount: 0, totalByteCount: null });
  updateSettings({ soundPackState: 'downloading' });
  try {
    await downloadSource.downloadFile(getAppConfig().soundPackUrl, directory.getUri(ARCHIVE_PATH), {
      signal,
      onProgress: handleTransferProgress,
    });
    setProgress({ phase: 'unpack', ratio: 0 });
    await installArchive(directory, { signal, onProgress: (ratio) => setProgress({ phase: 'unpack', ratio }) });
    return { state: 'installed' };
  } catch (error) {
    if (isTooLarge) return { state: 'failed', problem: 'tooLarge' };
    if (signal.aborted) return { state: 'none' };
    logFailure('Installation', error);
    return { state: 'failed', problem: classifyError(error) };
  }
}

/** Downloads and installs the pack. The outcome goes to the stores, so it never rejects. */
export async function downloadSoundPack(services: Services): Promise<void> {
  const isOnline = await services.networkStatus.isOnline();
  if (useSettingsStore.getState().soundPackState === 'downloading') return;
  if (!isOnline) {
    useSoundPackStore.setState({ isOffline: true });
    return;
  }
  activeDownload = new AbortController();
  await applyOutcome(services, await runInstallation(services, activeDownload));
}

export function cancelSoundPackDownload(): void {
  activeDownload?.abort();
}

/** Resolves to false when storage fails; the pack then stays installed. */
export async function deleteSoundPack(services: Services): Promise<boolean> {
  try {
    await uninstallPack(services.fileStore.privateDirectory);
  } catch (error) {
    logFailure('uninstallPack', error);
    return false;
  }
  await applyOutcome(services, { state: 'none' });
  return true;
}

function getOutcomeWithoutPack(storedState: Settings['soundPackState']): Outcome {
  if (storedState === 'downloading') return { state: 'failed', problem: 'interrupted' };
  if (storedState === 'installed') return { state: 'none', problem: 'purged' };
  return { state: storedState, problem: useSoundPackProblemStore.getState().problem };
}

/** Corrects the stored state from the files, which differ after an app kill or a purge by the system. */
export async function restoreSoundPack(services: Services): Promise<void> {
  const directory = services.fileStore.privateDirectory;
  let isInstalled = false;
  try {
    isInstalled = await hasCompletePack(directory);
    if (!isInstalled) await uninstallPack(directory);
  } catch (error) {
    logFailure('restoreSoundPack', error);
  }
  const { soundPackState } = useSettingsStore.getState();
  await applyOutcome(services, isInstalled ? { state: 'installed' } : getOutcomeWithoutPack(soundPackState));
}
