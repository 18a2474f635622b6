import { gunzipSync } from 'node:zlib';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Directory, File } from 'expo-file-system';
import sharingModule from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';

import { writeLog } from '@/logging/logger';
import { createDeviceFileStore } from '@/services/files/device-file-store';
import { updateSettings } from '@/stores/settings-store';

import { mockDownload } from './support/mock-download';
import { killAndRelaunchApp, launchApp, openRoute } from './support/production-app';
import { buildFakeSoundPack } from '../../dev/network/build-fake-sound-pack';
import { advanceTime, pressButton, pressControl } from '../support/render-app';

const { privateDirectory } = createDeviceFileStore();

beforeEach(async () => {
  await AsyncStorage.clear();
  await privateDirectory.deleteEntry('sound-pack');
  await launchApp();
});

describe('the sound pack download', () => {
  const MEGABYTE = 1024 * 1024;
  const archive = buildFakeSoundPack();
  const firstHalf = archive.subarray(0, archive.length / 2);
  const secondHalf = archive.subarray(archive.length / 2);

  beforeAll(() => {
    // The package's mock always nests. The Swift and Kotlin code renames when the destination does not exist.
    jest.spyOn(Directory.prototype, 'move').mockImplementation(async function moveDirectory(destination) {
      if (destination.exists) this.moveSync(destination);
      else this.rename(destination.name);
    });
  });

  async function downloadPack(response, durationMs = 1000) {
    const transfer = mockDownload(response);
    await openRoute('/settings');
    await pressButton('Download sound pack');
    await advanceTime(durationMs);
    return transfer;
  }

  async function expectFailure(message) {
    expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
    expect((await privateDirectory.listDirectory('')).filter((name) => name.startsWith('sound-pack'))).toEqual([]);
  }

  test('a download that is reported as slow still installs', async () => {
    await downloadPack({ contentLength: archive.length, chunks: [firstHalf, ...Array(70).fill(null), secondHalf] });
    await advanceTime(5000);
    expect(screen.getByText(/taking a while/)).toBeOnTheScreen();
    await advanceTime(2000);
    expect(screen.getByText('Installed')).toBeOnTheScreen();
  });

  test('a dropped connection leaves no file', async () => {
    await downloadPack({ contentLength: archive.length, chunks: [firstHalf, new Error('Connection reset')] });
    await expectFailure(/didn’t finish/);
  });

  test('a refused request leaves no file', async () => {
    await downloadPack({ status: 403 });
    await expectFailure(/didn’t finish/);
  });

  test('a gzip-encoded response, which the HTTP client inflates, installs', async () => {
    await downloadPack({ chunks: [gunzipSync(archive)] });
    expect(screen.getByText('Installed')).toBeOnTheScreen();
  });

  test('an endless response is cancelled once it passes 200 MB', async () => {
    const transfer = await downloadPack({ chunks: Array(1000).fill({ length: 50 * MEGABYTE }) });
    expect(transfer).toEqual({ bytesWritten: 250 * MEGABYTE, isCancelled: true });
    await expectFailure(/larger than 200 MB/);
  });

  test('a response that declares 5 GB is cancelled at its first bytes', async () => {
    const transfer = await downloadPack({ contentLength: 5000 * MEGABYTE, chunks: Array(1000).fill({ length: 8192 }) });
    expect(transfer).toEqual({ bytesWritten: 8192, isCancelled: true });
  });

  test('a failure keeps its reason after a relaunch', async () => {
    await downloadPack({ chunks: [firstHalf] });
    await killAndRelaunchApp();
    await openRoute('/settings');
    await expectFailure(/was damaged/);
  });
});

describe('sharing the log', () => {
  let shareAsync;

  beforeEach(async () => {
    shareAsync = jest.spyOn(sharingModule, 'shareAsync').mockReset();
    act(() => updateSettings({ loggingEnabled: true }));
    writeLog('info', 'midi', 'Connected TD-17');
    await openRoute('/settings');
  });

  test('offers a local text file that holds the entries', async () => {
    await pressButton('Share log');
    const [uri, options] = shareAsync.mock.lastCall;
    expect(uri).toMatch(/^file:\/\/.*\.txt$/);
    expect(options).toMatchObject({ mimeType: 'text/plain', UTI: 'public.plain-text' });
    expect(new File(uri).textSync()).toContain('Connected TD-17');
  });

  test('reports a share sheet that fails to open', async () => {
    shareAsync.mockRejectedValue(new Error('Another share request is being processed now.'));
    await pressButton('Share log');
    expect(screen.getByText(/log couldn’t be shared/)).toBeOnTheScreen();
  });
});

describe('the video page', () => {
  const VIDEO_URL = 'https://video.example/watch';
  const PROCESS_EXIT_EVENT = Platform.select({ ios: 'onContentProcessDidTerminate', android: 'onRenderProcessGone' });

  const queryWebView = () => screen.UNSAFE_queryByType('RNCWebView');

  function emitWebViewEvent(name, details = {}) {
    const nativeEvent = { url: VIDEO_URL, ...details };
    act(() => queryWebView().props[name]({ nativeEvent, persist: jest.fn(), isDefaultPrevented: () => false }));
  }

  beforeEach(async () => {
    await openRoute('/play/jam');
    await pressButton('Backing');
    await pressControl('radio', 'Video link');
    fireEvent.changeText(screen.getByLabelText('Link to a video'), VIDEO_URL);
    await pressButton('Load video');
  });

  test('is requested with the app’s id as its Referer', () => {
    expect(queryWebView().props.newSource).toEqual({
      uri: VIDEO_URL,
      headers: [{ name: 'Referer', value: 'https://app.stickwork.drums' }],
    });
  });

  test('stays after it has loaded', async () => {
    emitWebViewEvent('onLoadingStart');
    emitWebViewEvent('onLoadingFinish');
    await advanceTime(21_000);
    expect(screen.queryByLabelText('Loading video')).toBeNull();
    expect(queryWebView()).not.toBeNull();
  });

  test.each([
    ['onLoadingError', { code: -2, description: 'The host name was not resolved' }],
    ['onHttpError', { statusCode: 503 }],
    [PROCESS_EXIT_EVENT, { didCrash: true }],
  ])('is replaced by "Needs internet" after %s', (name, details) => {
    emitWebViewEvent('onLoadingStart');
    emitWebViewEvent(name, details);
    expect(screen.getByText('Needs internet')).toBeOnTheScreen();
    expect(queryWebView()).toBeNull();
  });

  describe('without a response for 20 s', () => {
    beforeEach(async () => {
      emitWebViewEvent('onLoadingProgress', { progress: 0.1 });
      await advanceTime(20_000);
    });

    test('reports a timeout', () => {
      expect(screen.getByText(/didn’t answer/)).toBeOnTheScreen();
    });

    test('is requested again by Retry', async () => {
      await pressButton('Retry');
      expect(queryWebView().props.newSource.uri).toBe(VIDEO_URL);
    });
  });
});
