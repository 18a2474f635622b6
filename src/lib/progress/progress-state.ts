import type { History } from './history';
import type { Profile } from './profile';
import type { RudimentProgress } from './rudiment-progress';
import type { SongProgress } from './song-progress';

/** The progress across all files, which achievements measure. Each field is one stored record. */
export type OverallProgress = { profile: Profile; history: History; rudiments: RudimentProgress };

/** What one run can change. `fileProgress` belongs to the run's file, and is empty for an activity without one. */
export type ProgressState = OverallProgress & { fileProgress: readonly SongProgress[] };
