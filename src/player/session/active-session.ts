import { create } from 'zustand';

import type { PracticeSession } from './practice-session';

/** The session of the focused player. It owns the audio output. */
export const useActiveSessionStore = create<{ session: PracticeSession | null }>(() => ({ session: null }));
