import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScreenToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { GradeFlash } from '@/player/highway/grade-flash';
import { Highway } from '@/player/highway/highway';
import { useLiveAccuracy } from '@/player/live-stats';
import { useFramePadding } from '@/player/player-frame';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { STAGE_BAR_HEIGHTS } from '@/player/stage/stage-bar';
import { TimingMeter } from '@/player/timing-meter';

import { ComboMeter } from './combo-meter';
import { CornerStat } from './corner-stat';
import { useIsHeaderOverHighway } from './game-header';

/** Each holds the longest grade. */
const CORNER_WIDTHS = { tablet: 140, phone: 108 };
/** Narrows the highway under a floating header, which pushes the meters down to where the lanes are wider. */
const CORNER_CLEARANCE = 40;

type GameStageProps = {
  session: PracticeSession;
  header: ReactNode;
  hasWideLanes: boolean;
  /** Shown instead of the highway, which keeps its layout. */
  placeholder: ReactNode;
};

/** The highway and its meters, which use the free top corners of the highway wherever there are any. */
export function GameStage({ session, header, hasWideLanes, placeholder }: GameStageProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const framePadding = useFramePadding();
  const isHeaderOverHighway = useIsHeaderOverHighway();
  const hasFreeCorners = isTablet || isShort;
  const highwayStyle = {
    flex: 1,
    marginHorizontal: isHeaderOverHighway ? CORNER_CLEARANCE : -framePadding,
    opacity: placeholder ? 0 : 1,
  };
  return (
    <View style={styles.fill}>
      <View style={isHeaderOverHighway && styles.floatingHeader}>{header}</View>
      {!hasFreeCorners && <MeterRow session={session} />}
      <View style={styles.fill}>
        <ScreenToast style={hasFreeCorners && styles.toastBetweenCorners} />
        <Highway session={session} hasWideLanes={hasWideLanes} style={highwayStyle} />
        {hasFreeCorners && <CornerMeters session={session} />}
        {placeholder && (
          <View style={[StyleSheet.absoluteFill, styles.overlay]}>
            <View style={styles.overlayContent}>{placeholder}</View>
          </View>
        )}
      </View>
    </View>
  );
}

function MeterRow({ session }: { session: PracticeSession }): ReactElement {
  const isScored = useSessionState(session, (state) => !state.isStepMode);
  // With a kit the highway needs the margin's height to fill 85 % of a small phone.
  const marginVertical = useIsKitConnected() ? 0 : SPACING.sm;
  return (
    <View style={[styles.meterRow, { marginVertical }]}>
      <View style={styles.fill}>{isScored && <ComboMeter session={session} />}</View>
      <GradeFlash session={session} style={styles.rowGrade} />
      <View style={styles.fill}>{isScored && <TimingMeter session={session} />}</View>
    </View>
  );
}

function CornerMeters({ session }: { session: PracticeSession }): ReactElement {
  const { width, height, isTablet } = useWindowLayout();
  const isScored = useSessionState(session, (state) => !state.isStepMode);
  const phoneTop = useIsHeaderOverHighway() ? STAGE_BAR_HEIGHTS.phone + SPACING.sm : SPACING.sm;
  const tabletTop = width > height ? '8%' : SPACING.lg;
  return (
    <View style={[styles.corners, { top: isTablet ? tabletTop : phoneTop }]}>
      <View>{isScored && <ComboMeter session={session} />}</View>
      <View style={isTablet ? styles.tabletCorner : styles.phoneCorner}>
        {isScored && isTablet && <CornerAccuracy session={session} />}
        <GradeFlash session={session} />
        {isScored && <TimingMeter session={session} />}
      </View>
    </View>
  );
}

function CornerAccuracy({ session }: { session: PracticeSession }): ReactElement {
  return <CornerStat {...useLiveAccuracy(session)} accessibilityLabel="Current accuracy" />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  toastBetweenCorners: { maxWidth: '40%' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  overlayContent: { width: '100%', maxWidth: 400 },
  meterRow: { flexDirection: 'row', alignItems: 'center' },
  rowGrade: { minWidth: CORNER_WIDTHS.phone },
  tabletCorner: { width: CORNER_WIDTHS.tablet, gap: SPACING.md },
  phoneCorner: { width: CORNER_WIDTHS.phone },
  corners: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
