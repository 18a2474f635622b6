import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from '@/services/sharing/device-share-sheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));

test('a file is shared as plain text on both platforms', async () => {
  await createDeviceShareSheet().shareTextFile('file:///private/log.txt', 'Share log');
  expect(shareAsync).toHaveBeenCalledWith('file:///private/log.txt', {
    dialogTitle: 'Share log',
    mimeType: 'text/plain',
    UTI: 'public.plain-text',
  });
});

test('a native failure rejects', async () => {
  shareAsync.mockRejectedValueOnce(new Error('Another share request is being processed now.'));
  await expect(createDeviceShareSheet().shareTextFile('file:///private/log.txt', 'Share log')).rejects.toThrow(
    'Another share request',
  );
});
