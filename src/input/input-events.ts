import { createNanoEvents } from 'nanoevents';

import type { HitEvents } from '@/lib/engine/hit-source';

/** The live `HitSource`. Touch pads and kits emit here. */
export const inputEvents = createNanoEvents<HitEvents>();
