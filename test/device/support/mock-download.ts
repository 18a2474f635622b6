import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import fileSystem from '../../../node_modules/expo-file-system/src/ExpoFileSystem';

/** Both platforms report progress at most this often. */
const PROGRESS_INTERVAL_MS = 100;

/**
 * Replaces the native download with one that follows FileSystemDownload.kt and FileSystemDownload.swift.
 * `chunks` is the body after the HTTP client's decoding: bytes, `{ length }` for bytes that are only counted,
 * null for an interval without data, or an error. Returns the state of the transfer.
 */
export function mockDownload({ status = 200, contentLength = -1, chunks = [] }) {
  const transfer = { bytesWritten: 0, isCancelled: false };
  let emitProgress;
  jest.spyOn(fileSystem, 'addListener').mockImplementation((_eventName, listener) => {
    emitProgress = listener;
    return { remove: jest.fn() };
  });
  jest.spyOn(fileSystem, 'cancelDownloadAsync').mockImplementation(() => (transfer.isCancelled = true));
  jest.spyOn(fileSystem, 'downloadFileAsync').mockImplementation(async (_url, destination, _options, uuid) => {
    if (status >= 300) throw new Error(`response has status ${status}`);
    const receivedChunks = [];
    const writeDestination = () => new File(destination.uri).write(Buffer.concat(receivedChunks));
    for (const chunk of chunks) {
      await new Promise((resolve) => setTimeout(resolve, PROGRESS_INTERVAL_MS));
      if (transfer.isCancelled) throw new Error('Download was cancelled');
      if (chunk instanceof Error) throw chunk;
      if (chunk === null) continue;
      if (ArrayBuffer.isView(chunk)) receivedChunks.push(chunk);
      // Android streams into the destination; iOS moves a temporary file there at the end.
      if (Platform.OS === 'android') writeDestination();
      transfer.bytesWritten += chunk.length;
      emitProgress({ uuid, data: { bytesWritten: transfer.bytesWritten, totalBytes: contentLength } });
    }
    writeDestination();
    return destination.uri;
  });
  return transfer;
}
