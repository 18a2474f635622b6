import { describeActiveKit } from '@/input/kit/active-kit';
import { writeLog } from '@/logging/logger';
import { updateSettings } from '@/stores/settings-store';

export function setLoggingEnabled(isEnabled: boolean): void {
  updateSettings({ loggingEnabled: isEnabled });
  // The kit usually connects before logging starts, so its connection is not in the log.
  if (isEnabled) writeLog('info', 'log', `Logging started; input: ${describeActiveKit()}`);
}
