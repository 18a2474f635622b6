import { create } from 'zustand';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 45;

export const useToastStore = create<{ message: string | null }>(() => ({ message: null }));

let hideTimeout: ReturnType<typeof setTimeout> | undefined;

/** Shows `message` for long enough to read it, replacing the current toast. */
export function presentToast(message: string): void {
  clearTimeout(hideTimeout);
  useToastStore.setState({ message });
  const durationMs = BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS;
  hideTimeout = setTimeout(() => useToastStore.setState({ message: null }), durationMs);
}
