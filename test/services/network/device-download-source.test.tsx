// Runs expo-file-system's TypeScript on the in-memory native module that it ships for Jest, which requests nothing.
import { File, Paths } from 'expo-file-system';

import { createDeviceDownloadSource } from '@/services/network/device-download-source';

const SOURCE_URL = 'https://host.invalid/pack.tar.gz';
const targetFile = new File(Paths.cache, 'pack.download');

function downloadFile({ onProgress = jest.fn(), signal = new AbortController().signal } = {}) {
  return createDeviceDownloadSource().downloadFile(SOURCE_URL, targetFile.uri, { onProgress, signal });
}

afterEach(() => jest.restoreAllMocks());

test('the response is written to targetUri', async () => {
  await downloadFile();
  expect(await targetFile.text()).toBe(`mock:${SOURCE_URL}`);
});

test('the request has no added header', async () => {
  const downloadFileAsync = jest.spyOn(File, 'downloadFileAsync').mockResolvedValue(targetFile);
  await downloadFile();
  expect(downloadFileAsync.mock.lastCall[2]).not.toHaveProperty('headers');
});

test.each([
  [500, 500],
  [-1, null],
])('a native totalBytes of %d is reported as %s', async (totalBytes, totalByteCount) => {
  jest
    .spyOn(File, 'downloadFileAsync')
    .mockImplementation(async (_url, _file, options) => options.onProgress({ bytesWritten: 100, totalBytes }));
  const onProgress = jest.fn();
  await downloadFile({ onProgress });
  expect(onProgress).toHaveBeenCalledWith({ receivedByteCount: 100, totalByteCount });
});

test('a refused request rejects', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockRejectedValue(new Error('response has status 403'));
  await expect(downloadFile()).rejects.toThrow('status 403');
});

test('a cancellation that the native module misses still rejects with an AbortError', async () => {
  const controller = new AbortController();
  jest.spyOn(File, 'downloadFileAsync').mockImplementation(async () => controller.abort());
  await expect(downloadFile({ signal: controller.signal })).rejects.toMatchObject({ name: 'AbortError' });
});
