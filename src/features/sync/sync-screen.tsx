import { YStack } from '@tamagui/stacks';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { presentUndoToast } from '@/components/ui/toast-store';
import { FORM_MAX_WIDTH, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getBaseName } from '@/lib/file-path';
import type { LibraryItem } from '@/lib/library/library-item';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { AudioStatus } from '@/player/recording/audio-status';
import { getRecordingKey, type ScoreFile, useScoreAudio } from '@/player/recording/use-score-audio';
import { useItemScore } from '@/stores/library/use-item-content';
import {
  attachRecording,
  getRecordingChoice,
  updateRecordingChoice,
  useRecordingChoice,
} from '@/stores/score-recordings-store';

import { AttachGuide } from './attach-guide';
import { AudioPicker } from './audio-picker';
import { SyncEditor } from './sync-editor';

/** Attaches a recording to a score and edits its sync points. */
export function SyncScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useItemScore(id);
  if (state.status !== 'ready') return <ItemStatusScreen state={state} />;
  return <ScoreSync file={{ item: state.item, storageKey: state.storageKey, score: state.content }} />;
}

function ScoreSync({ file }: { file: ScoreFile }): ReactElement {
  const { item, storageKey } = file;
  const choice = useRecordingChoice(storageKey);
  const recordingKey = getRecordingKey(file, choice);
  const audio = useScoreAudio(file, recordingKey);
  const { state, sourceItem, problem } = audio;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function chooseAudio(audioItem: LibraryItem): void {
    setIsPickerOpen(false);
    attachRecording(storageKey, audioItem);
    if (choice.syncPoints?.length && getRecordingChoice(storageKey).syncPoints === null) {
      presentUndoToast('Recording replaced', () => updateRecordingChoice(storageKey, choice));
    }
  }

  const picker = <AudioPicker scoreItem={item} selectedItem={sourceItem} onChoose={chooseAudio} />;
  if (sourceItem && state.status === 'loaded') {
    return (
      <PlayerFrame>
        <SyncEditor
          key={recordingKey}
          file={file}
          choice={choice}
          recording={state.recording}
          recordingName={getBaseName(sourceItem.path)}
          onChangeRecording={() => setIsPickerOpen(true)}
        />
        <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title="Choose a recording">
          {picker}
        </Sheet>
      </PlayerFrame>
    );
  }
  return (
    <PlayerFrame>
      <PlayerHeader title="Attach a recording" subtitle={item.title} />
      <PickerLayout>
        {problem !== null && (
          <Notice tone="warning" message={problem}>
            {state.status === 'cancelled' && <Chip label="Load audio" onPress={audio.reloadAudio} />}
          </Notice>
        )}
        {sourceItem && state.status === 'loading' ? <AudioStatus audio={audio} /> : picker}
      </PickerLayout>
    </PlayerFrame>
  );
}

/** Puts the guide beside `children` in landscape, and above them in portrait. */
function PickerLayout({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowLayout();
  const isLandscape = width > height;
  const columnFlex = isLandscape ? 1 : undefined;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" automaticallyAdjustKeyboardInsets>
      <YStack
        flexDirection={isLandscape ? 'row' : 'column'}
        alignSelf="center"
        width="100%"
        maxWidth={isLandscape ? undefined : FORM_MAX_WIDTH}
        paddingTop={SPACING.sm}
        gap={SPACING.lg}
      >
        <YStack flex={columnFlex}>
          <AttachGuide />
        </YStack>
        <YStack flex={columnFlex} gap={SPACING.lg}>
          {children}
        </YStack>
      </YStack>
    </ScrollView>
  );
}
