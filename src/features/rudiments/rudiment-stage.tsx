import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { CountInOverlay } from '@/player/count-in-overlay';
import { FinishRunChip } from '@/player/finish-run-chip';
import { NotationStrip } from '@/player/notation/notation-strip';
import type { PracticeSession } from '@/player/session/practice-session';
import { SessionKitControl } from '@/player/tools/kit-control';

import { CountersCard } from './counters-card';
import { useRudimentOptionsStore } from './rudiment-options-store';
import { SnarePadView } from './snare-pad-view';
import { SticksView } from './sticks-view';
import { StrokeStrengthCard } from './stroke-strength-card';

type RudimentStageProps = { session: PracticeSession; hasKitControl: boolean };

/** The notation, the live counters and the playing surface. With a kit, a tablet enlarges the notation. */
export function RudimentStage({ session, hasKitControl }: RudimentStageProps): ReactElement {
  const colors = useColors();
  const { width, height, isTablet, isShort } = useWindowLayout();
  const view = useRudimentOptionsStore((options) => options.view);
  const isKitConnected = useIsKitConnected();
  const [size, handleLayout] = useMeasuredSize();
  const hasSideCounters = isShort || (width > height && !isKitConnected);
  const tabletStripHeight = isKitConnected && height > width ? 250 : 200;
  const phoneStripHeight = isShort ? 100 : 130;
  return (
    <>
      <View
        style={{
          flexDirection: hasSideCounters ? 'row' : 'column',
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
            style={{ flexGrow: 1, height: isTablet ? tabletStripHeight : phoneStripHeight }}
          />
        </Card>
        <CountersCard session={session} isBesideNotation={hasSideCounters} />
      </View>
      {isKitConnected && <StrokeStrengthCard session={session} />}
      <View onLayout={handleLayout} style={styles.surface}>
        {size && (view === 'sticks' ? <SticksView session={session} size={size} /> : <SnarePadView size={size} />)}
        <View style={styles.overlay}>
          <FinishRunChip session={session} />
          {hasKitControl && (
            <SessionKitControl session={session} style={[styles.kitControl, { backgroundColor: colors.background }]} />
          )}
        </View>
        <CountInOverlay session={session} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
  kitControl: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md, borderRadius: RADIUS.md },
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
