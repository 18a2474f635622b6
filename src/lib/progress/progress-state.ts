import type { History } from './history';
import type { Profile } from './profile';
import type { RudimentProgress } from './rudiment-progress';

/** Each field is one stored record. */
export type ProgressState = { profile: Profile; history: History; rudiments: RudimentProgress };
