import { File } from 'expo-file-system';

import { assertNotAborted } from '@/lib/task';

import type { DownloadSource } from './download-source';

export function createDeviceDownloadSource(): DownloadSource {
  return {
    async downloadFile(url, targetUri, { onProgress, signal }) {
      await File.downloadFileAsync(url, new File(targetUri), {
        idempotent: true,
        signal,
        // Both platforms report an unknown length as -1.
        onProgress: ({ bytesWritten, totalBytes }) =>
          onProgress({ receivedByteCount: bytesWritten, totalByteCount: totalBytes > 0 ? totalBytes : null }),
      });
      // The native module ignores a cancellation that arrives before it has registered the request.
      assertNotAborted(signal);
    },
  };
}
