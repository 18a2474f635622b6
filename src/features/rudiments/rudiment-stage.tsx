import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { SPACING } from '@/constants/layout';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout, type WindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { CountInOverlay } from '@/player/count-in-overlay';
import { NotationStrip } from '@/player/notation/notation-strip';
import { useFramePadding } from '@/player/player-frame';
import type { PracticeSession } from '@/player/session/practice-session';
import { RevealArea } from '@/player/stage/reveal-area';
import type { RecedingControls } from '@/player/stage/use-receding-controls';

import { CountersCard } from './counters-card';
import { ProgressLine } from './progress-line';
import { useRudimentOptionsStore } from './rudiment-options-store';
import { SnarePadView } from './snare-pad-view';
import { SticksView } from './sticks-view';
import { StrokeStrengthCard } from './stroke-strength-card';

/** In a lower window the playing surface needs the height more than the notation. */
export const TALL_PHONE_MIN_HEIGHT = 760;

type RudimentStageProps = { session: PracticeSession; controls: RecedingControls };

function getStripHeight({ width, height, isTablet }: WindowLayout, isKitConnected: boolean): number {
  if (isTablet) return isKitConnected && height > width ? 250 : 200;
  return height < TALL_PHONE_MIN_HEIGHT ? 100 : 130;
}

/** The notation, the live counters and the playing surface. They span the safe area while `controls` are receded. */
export function RudimentStage({ session, controls }: RudimentStageProps): ReactElement {
  const layout = useWindowLayout();
  const { width, height, isTablet, isShort } = layout;
  const { isReceded } = controls;
  const framePadding = useFramePadding();
  const view = useRudimentOptionsStore((options) => options.view);
  const isKitConnected = useIsKitConnected();
  const [size, handleLayout] = useMeasuredSize();
  const hasSideCounters = isShort || (width > height && !isKitConnected);
  const gap = isShort ? SPACING.sm : SPACING.md;
  const recededStyle = {
    marginHorizontal: -framePadding,
    paddingHorizontal: framePadding,
    paddingVertical: SPACING.sm,
  };
  return (
    <RevealArea controls={controls} style={styles.fill}>
      <View role="group" aria-label="Rudiment" style={[styles.fill, { gap }, isReceded && recededStyle]}>
        <View
          style={{
            flexGrow: isReceded && width > height ? 0.4 : 0,
            flexDirection: hasSideCounters ? 'row' : 'column',
            gap,
          }}
        >
          <Card
            flexGrow={1}
            paddingVertical={isTablet ? SPACING.sm : SPACING.xs}
            paddingHorizontal={isTablet ? SPACING.lg : SPACING.sm}
            {...(isReceded && { borderWidth: 0, paddingHorizontal: 0 })}
          >
            <NotationStrip
              session={session}
              labels="sticking"
              style={{ flexGrow: 1, height: getStripHeight(layout, isKitConnected) }}
            />
          </Card>
          {!isReceded && <CountersCard session={session} isBesideNotation={hasSideCounters} />}
        </View>
        {isReceded && <ProgressLine session={session} />}
        {isKitConnected && (isTablet || isReceded) && <StrokeStrengthCard session={session} />}
        <View onLayout={handleLayout} style={styles.fill}>
          {size && (view === 'sticks' ? <SticksView session={session} size={size} /> : <SnarePadView size={size} />)}
          {!isReceded && <CountInOverlay session={session} />}
        </View>
      </View>
    </RevealArea>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
