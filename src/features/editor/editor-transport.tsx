import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { IconButton } from '@/components/ui/icon-button';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Groove } from '@/lib/groove/groove';
import { RecordChip } from '@/player/groove/record-chip';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';

import { redoEdit, undoEdit, useEditorStore } from './editor-store';
import { formatMeter } from './labels';

type EditorTransportProps = {
  session: PracticeSession;
  groove: Groove;
  barIndex: number;
  isRecording: boolean;
  onRecord: () => void;
  onOpenTempo: () => void;
};

export function EditorTransport({
  session,
  groove,
  barIndex,
  isRecording,
  onRecord,
  onOpenTempo,
}: EditorTransportProps): ReactElement {
  const { isTablet } = useWindowLayout();
  const canUndo = useEditorStore(({ undoStack }) => undoStack.length > 0);
  const canRedo = useEditorStore(({ redoStack }) => redoStack.length > 0);

  function playFromSelectedBar(): void {
    session.seekToBar(barIndex);
    void session.startPlayback({ countInBeatCount: 0 });
  }

  return (
    <FrostedPanel
      alignSelf="center"
      justifyContent="space-between"
      width={isTablet ? undefined : '100%'}
      gap={isTablet ? SPACING.md : SPACING.xs}
      paddingVertical={SPACING.xs}
      paddingHorizontal={SPACING.sm}
      borderRadius={RADIUS.pill}
    >
      <IconButton
        variant="plain"
        icon="arrow-undo"
        label="Undo"
        isDisabled={isRecording || !canUndo}
        onPress={undoEdit}
      />
      <IconButton
        variant="plain"
        icon="arrow-redo"
        label="Redo"
        isDisabled={isRecording || !canRedo}
        onPress={redoEdit}
      />
      <PlayButton session={session} size={52} onPlay={playFromSelectedBar} />
      <RecordChip
        isRecording={isRecording}
        isIconOnly={!isTablet}
        onStart={onRecord}
        onStop={() => session.pausePlayback()}
      />
      <Chip
        caption={`${formatMeter(groove.meter)}${groove.swing ? ' swing' : ''}`}
        label={`${groove.bpm} BPM`}
        accessibilityLabel={`Tempo and meter: ${groove.bpm} BPM, ${formatMeter(groove.meter)}`}
        trailingIcon={isTablet ? 'options-outline' : undefined}
        isDisabled={isRecording}
        onPress={onOpenTempo}
      />
    </FrostedPanel>
  );
}
