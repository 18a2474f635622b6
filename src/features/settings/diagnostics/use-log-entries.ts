import { useEffect, useState } from 'react';

import { type LogEntry, MAX_LOG_ENTRY_COUNT } from '@/logging/log-buffer';
import { readLog, subscribeToLog } from '@/logging/logger';

/** `id` is unique within one read of the log, and stays the same while newer entries arrive. */
export type ListedLogEntry = LogEntry & { id: number };

type LogState = { status: 'loading' | 'failed' | 'ready'; entries: readonly ListedLogEntry[] };

const LOADING_STATE: LogState = { status: 'loading', entries: [] };

function addEntries({ entries }: LogState, newEntries: readonly LogEntry[]): LogState {
  const firstId = (entries.at(0)?.id ?? -1) + 1;
  const listedEntries = newEntries.map((entry, index) => ({ ...entry, id: firstId + index })).reverse();
  return { status: 'ready', entries: [...listedEntries, ...entries].slice(0, MAX_LOG_ENTRY_COUNT) };
}

/** Returns the log, newest entry first, and adds entries as they are stored. */
export function useLogEntries(): LogState & { reloadLog: () => void } {
  const [state, setState] = useState(LOADING_STATE);
  const [reloadCount, setReloadCount] = useState(0);

  useEffect(() => {
    // Reads settle in the order of their calls, so the latest one sets the final state.
    readLog().then(
      (entries) => setState(addEntries(LOADING_STATE, entries)),
      () => setState({ status: 'failed', entries: [] }),
    );
    return subscribeToLog((entries) =>
      setState((previous) => (previous.status === 'ready' ? addEntries(previous, entries) : previous)),
    );
  }, [reloadCount]);

  function reloadLog(): void {
    setState(LOADING_STATE);
    setReloadCount((count) => count + 1);
  }

  return { ...state, reloadLog };
}
