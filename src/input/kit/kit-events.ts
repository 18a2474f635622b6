import { createNanoEvents } from 'nanoevents';

import type { DecodedNote } from '@/lib/midi/kit-decoder';

export type KitNoteListener = (note: DecodedNote, kitName: string) => void;

/** Reports every note-on to the setup screens, including those that never reach `inputEvents`. */
export const kitEvents = createNanoEvents<{ note: KitNoteListener }>();
