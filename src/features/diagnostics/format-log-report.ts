import { Platform } from 'react-native';

import { describeActiveKit } from '@/features/kit/active-kit';
import { getAppConfig } from '@/features/settings/app-config';
import { useSettingsStore } from '@/features/settings/settings-store';

import type { LogEntry } from './log-buffer';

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
