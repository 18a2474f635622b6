import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { getBaseName } from '@/lib/file-path';
import { findMatchingAudio } from '@/lib/library/find-matching-audio';
import { AudioStatus } from '@/player/recording/audio-status';
import { getRecordingKey, getSyncPath, getSyncPoints, type ScoreAudio } from '@/player/recording/use-score-audio';
import type { RecordingChoice } from '@/storage/definitions/score-recordings';
import { useLibraryItems } from '@/stores/library/library-store';
import { attachRecording, updateRecordingChoice } from '@/stores/score-recordings-store';

import type { SheetDocument } from './sheet-document';
import { useSheetViewStore } from './sheet-view-store';

type RecordingNoticeProps = { sheet: SheetDocument; choice: RecordingChoice; audio: ScoreAudio };

/** Suggests a recording, or says why the selected one does not play as the user expects. */
export function RecordingNotice({ sheet, choice, audio }: RecordingNoticeProps): ReactElement | null {
  const isDrumless = useSheetViewStore((view) => view.isDrumless);
  const { item, storageKey, score } = sheet;
  if (getRecordingKey(sheet, choice) === null) {
    return choice.isSuggestionDismissed ? null : <RecordingSuggestion sheet={sheet} />;
  }
  if (!choice.isEnabled) return null;
  const selectInstruments = (): void => updateRecordingChoice(storageKey, { isEnabled: false });
  if (audio.problem !== null) {
    return (
      <Notice tone="warning" message={`${audio.problem} You’ll hear the instruments instead.`}>
        {audio.state.status === 'cancelled' ? (
          <Chip label="Load audio" onPress={audio.reloadAudio} />
        ) : (
          <IconButton icon="close" label="Keep the instruments" variant="plain" onPress={selectInstruments} />
        )}
      </Notice>
    );
  }
  if (audio.state.status === 'loading') return <AudioStatus audio={audio} />;
  if (getSyncPoints(score, choice).length === 0) {
    return (
      <Notice message="The recording isn’t lined up with the score yet.">
        <Chip label="Line it up" onPress={() => router.navigate(getSyncPath(item))} />
      </Notice>
    );
  }
  if (!isDrumless) return null;
  return (
    <Notice message="Drumless can’t remove the drums from a single mixed recording.">
      <Chip label="Use instruments" onPress={selectInstruments} />
    </Notice>
  );
}

function RecordingSuggestion({ sheet: { item, storageKey } }: { sheet: SheetDocument }): ReactElement | null {
  const audioItems = useLibraryItems('backing');
  const audioItem = useMemo(() => findMatchingAudio(item, audioItems), [item, audioItems]);
  if (!audioItem) return null;
  const attachAudio = (): void => {
    attachRecording(storageKey, audioItem);
    router.navigate(getSyncPath(item));
  };
  return (
    <Notice icon="musical-notes" message={`Play along to ${getBaseName(audioItem.path)}?`}>
      <Chip label="Attach" onPress={attachAudio} />
      <IconButton
        icon="close"
        label="Dismiss suggestion"
        variant="plain"
        onPress={() => updateRecordingChoice(storageKey, { isSuggestionDismissed: true })}
      />
    </Notice>
  );
}
