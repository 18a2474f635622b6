import { create } from 'zustand';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;
/** Added for a toast with an action, so that the user can reach it. */
const ACTION_DURATION_MS = 4000;

export type ToastAction = { label: string; onPress: () => void };

type ToastState = {
  message: string | null;
  action: ToastAction | null;
  /** A sheet is a native modal above the screen, so it shows the toast itself. */
  openSheetCount: number;
};

export const useToastStore = create<ToastState>(() => ({ message: null, action: null, openSheetCount: 0 }));

let hideTimeout: ReturnType<typeof setTimeout> | undefined;
let isTimeoutSuspended = false;

/** Counts a sheet as open until the returned function is called. */
export function registerOpenSheet(): () => void {
  useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}

/** Returns whether there is a toast that no open sheet shows. */
export function useHasScreenToast(): boolean {
  return useToastStore((state) => state.message !== null && state.openSheetCount === 0);
}

export function dismissToast(): void {
  clearTimeout(hideTimeout);
  useToastStore.setState({ message: null, action: null });
}

function restartHideTimeout(): void {
  clearTimeout(hideTimeout);
  const { message, action } = useToastStore.getState();
  if (message === null || isTimeoutSuspended) return;
  const durationMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS + (action ? ACTION_DURATION_MS : 0);
  hideTimeout = setTimeout(dismissToast, durationMs);
}

/** Shows `message` for long enough to read it, replacing the current toast. */
export function presentToast(message: string, action: ToastAction | null = null): void {
  useToastStore.setState({ message, action });
  restartHideTimeout();
}

/** Keeps a toast that cannot be shown from expiring, until the returned function is called. */
export function suspendToastTimeout(): () => void {
  isTimeoutSuspended = true;
  restartHideTimeout();
  return () => {
    isTimeoutSuspended = false;
    restartHideTimeout();
  };
}

/** Reports a destructive change and offers to revert it. */
export function presentUndoToast(message: string, revertChange: () => void): void {
  presentToast(message, { label: 'Undo', onPress: revertChange });
}
