import { type ReactElement, useMemo } from 'react';

import { retimeScore } from '@/lib/audio/retime-score';
import { getRecordingKey, getSyncPoints, useScoreAudio } from '@/player/recording/use-score-audio';
import { useRecordingChoice } from '@/stores/score-recordings-store';

import { RecordingGroup } from './recording-group';
import { RecordingNotice } from './recording-notice';
import type { SheetDocument } from './sheet-document';
import { SheetPlayer } from './sheet-player';

/** Plays sheet music with its recording, in the recording's timing, or else with its instruments. */
export function ScoreSheetPlayer({ sheet }: { sheet: SheetDocument }): ReactElement {
  const choice = useRecordingChoice(sheet.storageKey);
  const selectedKey = choice.isEnabled ? getRecordingKey(sheet, choice) : null;
  const audio = useScoreAudio(sheet, selectedKey);
  const playedKey = audio.problem === null ? selectedKey : null;
  const syncPoints = getSyncPoints(sheet.score, choice);
  const playedSheet = useMemo(
    () => (playedKey === null ? sheet : { ...sheet, score: retimeScore(sheet.score, syncPoints, playedKey) }),
    [sheet, syncPoints, playedKey],
  );
  return (
    <SheetPlayer
      sheet={playedSheet}
      recordingSettings={audio.recordingSettings}
      notice={<RecordingNotice sheet={sheet} choice={choice} audio={audio} />}
      renderOptions={(closeOptions) => <RecordingGroup sheet={sheet} choice={choice} onClose={closeOptions} />}
    />
  );
}
