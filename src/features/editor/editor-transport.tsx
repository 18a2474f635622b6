import type { ReactElement } from 'react';
import { useShallow } from 'zustand/shallow';

import { Chip } from '@/components/ui/chip';
import { FrostedPanel } from '@/components/ui/frosted-panel';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { PlayButton } from '@/player/play-button';
import type { PracticeSession } from '@/player/session/practice-session';
import { useGrooveDraftStore } from '@/stores/grooves/groove-draft-store';

import { HistoryButtons } from './history-buttons';
import { formatMeter } from './labels';

type EditorTransportProps = {
  session: PracticeSession;
  barIndex: number;
  onRecord: () => void;
  onOpenTempo: () => void;
};

export function EditorTransport({ session, barIndex, onRecord, onOpenTempo }: EditorTransportProps): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const { bpm, meter, swing } = useGrooveDraftStore(
    useShallow(({ groove }) => ({ bpm: groove.bpm, meter: groove.meter, swing: groove.swing })),
  );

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
      {!isShort && <HistoryButtons />}
      <PlayButton session={session} size={52} onPlay={playFromSelectedBar} />
      <Chip label="Record" icon="ellipse" iconColor={colors.miss} isIconOnly={!isTablet} onPress={onRecord} />
      <Chip
        caption={`${formatMeter(meter)}${swing ? ' swing' : ''}`}
        label={`${bpm} BPM`}
        accessibilityLabel={`Tempo and meter: ${bpm} BPM, ${formatMeter(meter)}`}
        trailingIcon={isTablet ? 'options-outline' : undefined}
        onPress={onOpenTempo}
      />
    </FrostedPanel>
  );
}
