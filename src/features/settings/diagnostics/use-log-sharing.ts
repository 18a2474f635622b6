import { useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { getErrorMessage } from '@/lib/format-text';
import { readLog, writeLog } from '@/logging/logger';
import type { Services } from '@/services/services';

import { formatLogReport } from './format-log-report';

/** Stays in private storage until the log is cleared, because the receiving app can read it after the sheet closes. */
export const LOG_REPORT_PATH = 'stickwork-log.txt';

async function shareLogReport({ fileStore: { privateDirectory }, shareSheet }: Services): Promise<void> {
  try {
    const entries = await readLog();
    if (entries.length === 0) {
      presentToast('There’s nothing in the log to share yet.');
      return;
    }
    await privateDirectory.writeFile(LOG_REPORT_PATH, new TextEncoder().encode(formatLogReport(entries)));
    await shareSheet.shareTextFile(privateDirectory.getUri(LOG_REPORT_PATH), 'Share log');
  } catch (error) {
    writeLog('error', 'log', `shareLogReport failed: ${getErrorMessage(error)}`);
    presentToast('The log couldn’t be shared. Try again.');
  }
}

/** `shareLog` does nothing while `isSharing`, because Android rejects a second share sheet. */
export function useLogSharing(): { isSharing: boolean; shareLog: () => void } {
  const services = useServices();
  const [isSharing, setIsSharing] = useState(false);

  function shareLog(): void {
    if (isSharing) return;
    setIsSharing(true);
    void shareLogReport(services).then(() => setIsSharing(false));
  }

  return { isSharing, shareLog };
}
