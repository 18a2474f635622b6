import { backupStatusDefinition } from './definitions/backup-status';
import { dailyPlanDefinition } from './definitions/daily-plan';
import { favouritesDefinition } from './definitions/favourites';
import { grooveDraftDefinition } from './definitions/groove-draft';
import { jamLayoutDefinition } from './definitions/jam-layout';
import { jamOptionsDefinition } from './definitions/jam-options';
import { kitsDefinition } from './definitions/kits';
import { lessonOptionsDefinition } from './definitions/lesson-options';
import { libraryViewDefinition } from './definitions/library-view';
import { metronomeOptionsDefinition } from './definitions/metronome-options';
import { midiChoicesDefinition } from './definitions/midi-choices';
import { passageProgressDefinition } from './definitions/passage-progress';
import { pendingRunDefinition } from './definitions/pending-run';
import { pieceHistoryDefinition } from './definitions/piece-history';
import { playerOptionsDefinition } from './definitions/player-options';
import { practiceHistoryDefinition } from './definitions/practice-history';
import { practiceReviewsDefinition } from './definitions/practice-reviews';
import { profileDefinition } from './definitions/profile';
import { resumeDefinition } from './definitions/resume';
import { rudimentOptionsDefinition } from './definitions/rudiment-options';
import { rudimentProgressDefinition } from './definitions/rudiment-progress';
import { scoreRecordingsDefinition } from './definitions/score-recordings';
import { settingsDefinition } from './definitions/settings';
import { sheetFilesDefinition } from './definitions/sheet-files';
import { sheetViewDefinition } from './definitions/sheet-view';
import { songPreferencesDefinition } from './definitions/song-preferences';
import { songProgressDefinition } from './definitions/song-progress';
import { soundPackProblemDefinition } from './definitions/sound-pack-problem';
import { storageKeysDefinition } from './definitions/storage-keys';
import { takesDefinition } from './definitions/takes';
import type { StoreDefinition } from './store-definition';

/** Every persistent store, in alphabetical order. */
export const STORE_DEFINITIONS: readonly StoreDefinition[] = [
  backupStatusDefinition,
  dailyPlanDefinition,
  favouritesDefinition,
  grooveDraftDefinition,
  jamLayoutDefinition,
  jamOptionsDefinition,
  kitsDefinition,
  lessonOptionsDefinition,
  libraryViewDefinition,
  metronomeOptionsDefinition,
  midiChoicesDefinition,
  passageProgressDefinition,
  pendingRunDefinition,
  pieceHistoryDefinition,
  playerOptionsDefinition,
  practiceHistoryDefinition,
  practiceReviewsDefinition,
  profileDefinition,
  resumeDefinition,
  rudimentOptionsDefinition,
  rudimentProgressDefinition,
  scoreRecordingsDefinition,
  settingsDefinition,
  sheetFilesDefinition,
  sheetViewDefinition,
  songPreferencesDefinition,
  songProgressDefinition,
  soundPackProblemDefinition,
  storageKeysDefinition,
  takesDefinition,
];
