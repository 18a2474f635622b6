import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { CountInOverlay } from '@/features/player/count-in-overlay';
import { FinishRunChip } from '@/features/player/finish-run-chip';
import { useIsKitConnected } from '@/features/player/input/active-kit-store';
import { NotationStrip } from '@/features/player/notation/notation-strip';
import type { PracticeSession } from '@/features/player/session/practice-session';
import { TimingMeter } from '@/features/player/timing-meter';
import { SessionKitControl } from '@/features/player/tools/kit-control';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { HandBalance, LiveCounters } from './live-counters';
import { useRudimentOptionsStore } from './rudiment-options-store';
import { SnarePadView } from './snare-pad-view';
import { SticksView } from './sticks-view';

/** The notation, the live counters and the playing surface. With a kit, the notation takes more of the height. */
export function RudimentStage({
  session,
  hasKitControl,
}: {
  session: PracticeSession;
  hasKitControl: boolean;
}): ReactElement {
  const { width, height, isTablet, isShort } = useWindowLayout();
  const view = useRudimentOptionsStore((options) => options.view);
  const isKitConnected = useIsKitConnected();
  const [size, handleLayout] = useMeasuredSize();
  const isLandscape = width > height;
  const phoneStripHeight = isShort ? 100 : 130;
  return (
    <>
      <View
        style={{
          flexGrow: isKitConnected ? 0.4 : 0,
          flexDirection: isLandscape ? 'row' : 'column',
          gap: isShort ? SPACING.sm : SPACING.md,
        }}
      >
        <Card
          flexGrow={1}
          paddingVertical={isTablet ? SPACING.sm : SPACING.xs}
          paddingHorizontal={isTablet ? SPACING.lg : SPACING.sm}
        >
          <NotationStrip
            session={session}
            labels="sticking"
            style={{ flexGrow: 1, height: isTablet ? 200 : phoneStripHeight }}
          />
        </Card>
        <Card
          width={isLandscape ? '29%' : undefined}
          justifyContent="space-between"
          gap={isShort ? 0 : SPACING.sm}
          paddingVertical={isTablet ? 20 : SPACING.sm}
          paddingHorizontal={20}
        >
          <LiveCounters session={session} isCompact={!isTablet} />
          {!isShort && <HandBalance session={session} />}
          <TimingMeter session={session} />
        </Card>
      </View>
      <View onLayout={handleLayout} style={styles.surface}>
        {size && (view === 'sticks' ? <SticksView session={session} size={size} /> : <SnarePadView size={size} />)}
        <View style={styles.overlay}>
          <FinishRunChip session={session} />
          {hasKitControl && <SessionKitControl session={session} />}
        </View>
        <CountInOverlay session={session} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: SPACING.sm,
    alignItems: 'center',
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
});
