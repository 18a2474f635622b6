import { Platform } from 'react-native';

import { describeActiveKit } from '@/input/kit/active-kit';
import type { LogEntry } from '@/logging/log-buffer';
import { useSettingsStore } from '@/stores/settings-store';

import { getAppConfig } from '../app-config';

/** Returns the text of the shared file: a header with the current setup, then one line per entry. */
export function formatLogReport(entries: readonly LogEntry[]): string {
  const settings = useSettingsStore.getState();
  const headerLines = [
    `Stickwork ${getAppConfig().version}`,
    `Platform: ${Platform.OS} ${Platform.Version}`,
    `Input: ${describeActiveKit()}`,
    `Audio: useKitSounds ${settings.useKitSounds}, soundPackState ${settings.soundPackState}`,
    `Exported: ${new Date().toISOString()}`,
  ];
  const entryLines = entries.map(
    ({ ts, level, source, message }) =>
      `${ts} ${level.toUpperCase().padEnd(5)} [${source}] ${message.replace(/\s*\n\s*/g, ' ')}`,
  );
  return [...headerLines, '', ...entryLines, ''].join('\n');
}
