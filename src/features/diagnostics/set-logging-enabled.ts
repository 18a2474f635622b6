import { describeActiveKit } from '@/features/kit/active-kit';
import { updateSettings } from '@/features/settings/settings-store';

import { writeLog } from './logger';

export function setLoggingEnabled(isEnabled: boolean): void {
  updateSettings({ loggingEnabled: isEnabled });
  // The kit usually connects before logging starts, so its connection is not in the log.
  if (isEnabled) writeLog('info', 'log', `Logging started; input: ${describeActiveKit()}`);
}
