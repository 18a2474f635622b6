import { assertNotAborted } from '@/lib/task';
import type { PrivateDirectory } from '@/services/files/file-store';
import type { DownloadSource } from '@/services/network/download-source';
import type { NetworkStatus } from '@/services/network/network-status';

import { buildFakeSoundPack } from './build-fake-sound-pack';
import { getPathOfUri } from '../files/get-path-of-uri';

export const DOWNLOAD_FAULTS = ['none', 'stall', 'refuse', 'drop', 'corrupt', 'escapingEntry'] as const;
export type DownloadFault = (typeof DOWNLOAD_FAULTS)[number];

const CHUNK_COUNT = 10;
const CHUNK_INTERVAL_MS = 150;
/** A stall or a dropped connection happens after this many chunks. */
const FAULT_CHUNK_COUNT = 4;

export type FakeDownloadSource = DownloadSource & {
  /** Also applies to a running download: leaving `stall` resumes it. */
  setFault(fault: DownloadFault): void;
};

function buildResponseBody(fault: DownloadFault): Uint8Array {
  const archive = buildFakeSoundPack(fault === 'escapingEntry' ? [{ name: '../escaped.txt', data: 'text' }] : []);
  if (fault === 'corrupt') archive[Math.floor(archive.length / 2)] ^= 0xff;
  return archive;
}

/** Serves the fake sound pack for every URL without a request. A failure leaves a partial file, as on Android. */
export function createFakeDownloadSource(
  directory: PrivateDirectory,
  networkStatus: NetworkStatus,
): FakeDownloadSource {
  let fault: DownloadFault = 'none';
  return {
    setFault(value) {
      fault = value;
    },
    async downloadFile(_url, targetUri, { onProgress, signal }) {
      if (fault === 'refuse') throw new Error('response has status 503');
      const body = buildResponseBody(fault);
      let receivedChunkCount = 0;
      while (receivedChunkCount < CHUNK_COUNT) {
        await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS));
        assertNotAborted(signal);
        const activeFault = receivedChunkCount >= FAULT_CHUNK_COUNT ? fault : 'none';
        if (activeFault === 'drop' || !(await networkStatus.isOnline())) throw new Error('Connection reset');
        if (activeFault === 'stall') continue;
        receivedChunkCount++;
        const receivedByteCount = Math.ceil((body.length * receivedChunkCount) / CHUNK_COUNT);
        await directory.writeFile(getPathOfUri(directory, targetUri), body.subarray(0, receivedByteCount));
        onProgress({ receivedByteCount, totalByteCount: body.length });
      }
    },
  };
}
