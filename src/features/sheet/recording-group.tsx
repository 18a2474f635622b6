import { YStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { presentUndoToast } from '@/components/ui/toast-store';
import { SPACING } from '@/constants/layout';
import { getBaseName } from '@/lib/file-path';
import { formatCount } from '@/lib/format-text';
import { getRecordingKey, getSyncPath, getSyncPoints, useAudioItem } from '@/player/recording/use-score-audio';
import type { RecordingChoice } from '@/storage/definitions/score-recordings';
import { detachRecording, updateRecordingChoice } from '@/stores/score-recordings-store';

import type { SheetDocument } from './sheet-document';

const SOURCE_OPTIONS = [
  { value: 'recording', label: 'Recording' },
  { value: 'instruments', label: 'Instruments' },
];

type RecordingGroupProps = { sheet: SheetDocument; choice: RecordingChoice; onClose: () => void };

export function RecordingGroup({ sheet, choice, onClose }: RecordingGroupProps): ReactElement {
  const { item, storageKey, score } = sheet;
  const audioItem = useAudioItem(choice.audioKey);
  const isAttached = choice.audioKey !== null;

  function openSyncScreen(): void {
    onClose();
    router.navigate(getSyncPath(item));
  }

  function removeRecording(): void {
    detachRecording(storageKey);
    presentUndoToast('Recording detached', () => updateRecordingChoice(storageKey, choice));
  }

  if (getRecordingKey(sheet, choice) === null) {
    return (
      <RowGroup title="Recording">
        <Row title="Attach a recording" subtitle="Play along to the real song" icon="link" onPress={openSyncScreen} />
      </RowGroup>
    );
  }
  const attachedName = audioItem ? getBaseName(audioItem.path) : 'Not in your library';
  return (
    <RowGroup title="Recording">
      <YStack padding={SPACING.md}>
        <SegmentedControl
          label="Play along to"
          options={SOURCE_OPTIONS}
          value={choice.isEnabled ? 'recording' : 'instruments'}
          onChange={(source) => updateRecordingChoice(storageKey, { isEnabled: source === 'recording' })}
        />
      </YStack>
      <Row
        title="Sync points"
        subtitle={isAttached ? attachedName : 'The recording in this file'}
        value={formatCount(getSyncPoints(score, choice).length, 'point')}
        icon="pulse"
        onPress={openSyncScreen}
      />
      {isAttached && <Row title="Detach recording" icon="unlink" onPress={removeRecording} />}
    </RowGroup>
  );
}
