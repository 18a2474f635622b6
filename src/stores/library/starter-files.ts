import backPorchScore from '@assets/starters/back-porch.mid';
import firstLightScore from '@assets/starters/first-light.mid';
import ironSprintSong from '@assets/starters/iron-sprint-song.sng';
import ironSprintScore from '@assets/starters/iron-sprint.mid';
import nightDriveSong from '@assets/starters/night-drive-song.sng';
import nightDriveScore from '@assets/starters/night-drive.mid';
import pocketChangeSong from '@assets/starters/pocket-change-song.sng';
import pocketChangeScore from '@assets/starters/pocket-change.mid';
import slowTideScore from '@assets/starters/slow-tide.mid';

/** `path` is in `libraryDirectory`, and gives a score its title. `npm run build:starters` generates the assets. */
export const STARTER_FILES: { path: string; moduleId: number }[] = [
  { path: 'Starter songs/First Light (Easy rock).mid', moduleId: firstLightScore },
  { path: 'Starter songs/Slow Tide (Easy ballad).mid', moduleId: slowTideScore },
  { path: 'Starter songs/Night Drive (Medium pop rock).mid', moduleId: nightDriveScore },
  { path: 'Starter songs/Back Porch (Medium shuffle).mid', moduleId: backPorchScore },
  { path: 'Starter songs/Pocket Change (Hard funk).mid', moduleId: pocketChangeScore },
  { path: 'Starter songs/Iron Sprint (Hard punk).mid', moduleId: ironSprintScore },
  { path: 'Starter songs/Night Drive.sng', moduleId: nightDriveSong },
  { path: 'Starter songs/Pocket Change.sng', moduleId: pocketChangeSong },
  { path: 'Starter songs/Iron Sprint.sng', moduleId: ironSprintSong },
];
