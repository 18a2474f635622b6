import { shareAsync } from 'expo-sharing';

import type { ShareSheet } from './share-sheet';

export function createDeviceShareSheet(): ShareSheet {
  return {
    shareTextFile: (fileUri, title) =>
      shareAsync(fileUri, { dialogTitle: title, mimeType: 'text/plain', UTI: 'public.plain-text' }),
  };
}
