import { screen } from '@testing-library/react-native';

import { readLog, writeLog } from '@/logging/logger';

import appConfig from '../../../app.json';
import { plugKit, sendKitBytes } from '../../support/kit';
import { advanceTime, pressButton, pressControl, renderApp } from '../../support/render-app';

const FLUSH_DELAY_MS = 1000;

let services;

beforeEach(async () => {
  services = await renderApp('/settings');
});

async function openLogWithEntries() {
  await pressControl('switch', 'Logging');
  writeLog('warn', 'midi', 'Entry A');
  writeLog('error', 'audio', 'Entry B');
  await pressButton('View log');
}

function getVisibleMessages() {
  return screen.queryAllByText(/^Entry /).map((text) => text.props.children);
}

describe('viewer', () => {
  test('an empty log says when logging is off', async () => {
    await pressButton('View log');
    expect(screen.getByText('Logging is off')).toBeOnTheScreen();
  });

  test('turning logging on records the kit that is already connected', async () => {
    await plugKit(services);
    await pressButton('View log');
    await pressButton('Turn on logging');
    await advanceTime(FLUSH_DELAY_MS);
    expect(screen.getByText(/^Logging started; input: TD-17/)).toBeOnTheScreen();
  });

  test('the newest entry comes first', async () => {
    await openLogWithEntries();
    expect(getVisibleMessages()).toEqual(['Entry B', 'Entry A']);
  });

  test('a new entry appears once while the viewer is open', async () => {
    await openLogWithEntries();
    writeLog('info', 'midi', 'Entry C');
    await advanceTime(FLUSH_DELAY_MS);
    expect(getVisibleMessages().sort()).toEqual(['Entry A', 'Entry B', 'Entry C']);
  });

  test('the level filter hides the other levels', async () => {
    await openLogWithEntries();
    await pressControl('radio', 'Warnings');
    expect(getVisibleMessages()).toEqual(['Entry A']);
  });

  test('a filter without matches offers to show all', async () => {
    await pressControl('switch', 'Logging');
    await pressButton('View log');
    await pressControl('radio', 'Errors');
    await pressButton('Show all');
    expect(screen.getByText(/^Logging started/)).toBeOnTheScreen();
  });

  test('a full log renders only the rows near the viewport', async () => {
    await pressControl('switch', 'Logging');
    for (let index = 0; index < 5000; index++) writeLog('info', 'midi', `Entry ${index}`);
    await pressButton('View log');
    expect(screen.getByText('On · 5,000 lines')).toBeOnTheScreen();
    expect(getVisibleMessages().length).toBeLessThan(50);
  });

  test('a slow read shows the loading indicator', async () => {
    let resolveKeys;
    jest
      .spyOn(services.keyValueStore, 'listKeys')
      .mockReturnValueOnce(new Promise((resolve) => (resolveKeys = resolve)));
    await pressButton('View log');
    const indicator = screen.queryByLabelText('Loading log');
    resolveKeys([]);
    await advanceTime(0);
    expect(indicator).not.toBeNull();
  });

  test('a failed read can be retried', async () => {
    jest.spyOn(services.keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('Database is locked'));
    await pressButton('View log');
    await pressButton('Try again');
    expect(screen.getByText('Logging is off')).toBeOnTheScreen();
  });
});

describe('clearing', () => {
  test('declining the confirmation keeps the log', async () => {
    await openLogWithEntries();
    await pressButton('Clear log');
    await pressButton('Keep it');
    expect(await readLog()).toHaveLength(3);
  });

  test('confirming empties the viewer', async () => {
    await openLogWithEntries();
    await pressButton('Clear log');
    await pressButton('Clear');
    expect(screen.getByText('Nothing logged yet')).toBeOnTheScreen();
  });

  test('confirming deletes the shared copy', async () => {
    await pressControl('switch', 'Logging');
    await pressButton('Share log');
    await pressButton('Clear log');
    await pressButton('Clear');
    expect(services.fileStore.privateDirectory.listFilePaths()).not.toContain(services.shareSheet.sharedFiles[0].name);
  });

  test('a storage failure is reported', async () => {
    await openLogWithEntries();
    jest.spyOn(services.keyValueStore, 'removeValue').mockRejectedValueOnce(new Error('Database is locked'));
    await pressButton('Clear log');
    await pressButton('Clear');
    expect(screen.getByText(/couldn’t be cleared/)).toBeOnTheScreen();
  });
});

describe('sharing', () => {
  test('the header has the version, platform, kit, profile and latency', async () => {
    await plugKit(services);
    await pressControl('switch', 'Logging');
    await pressButton('Share log');
    expect(services.shareSheet.sharedFiles[0].text.split('\n').slice(0, 3)).toEqual([
      `Stickwork ${appConfig.expo.version}`,
      expect.stringMatching(/^Platform: ios /),
      'Input: TD-17 (usb), profile Roland TD-17, latency 0 ms',
    ]);
  });

  test('the shared log identifies an unmapped pad', async () => {
    await pressControl('switch', 'Logging');
    await plugKit(services);
    await sendKitBytes(services, '99 63 64');
    await pressButton('Share log');
    expect(services.shareSheet.sharedFiles[0].text).toMatch(/WARN +\[midi\] unmapped note=99 velocity=100 channel=10/);
  });

  test('an empty log is not shared', async () => {
    await pressButton('Share log');
    expect(screen.getByText(/nothing in the log to share/)).toBeOnTheScreen();
    expect(services.shareSheet.sharedFiles).toEqual([]);
  });

  test('a failure of the share sheet is reported', async () => {
    jest.spyOn(services.shareSheet, 'shareTextFile').mockRejectedValueOnce(new Error('Sharing failed'));
    await pressControl('switch', 'Logging');
    await pressButton('Share log');
    expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  });
});
