import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { CountInOverlay } from '@/player/count-in-overlay';
import { GradeFlash } from '@/player/highway/grade-flash';
import { Highway } from '@/player/highway/highway';
import type { PracticeSession } from '@/player/session/practice-session';
import { useSessionState } from '@/player/session/use-practice-session';
import { SkipOutroButton } from '@/player/skip-outro-button';
import { TimingMeter } from '@/player/timing-meter';

import { ComboMeter } from './combo-meter';

type GameStageProps = {
  session: PracticeSession;
  header: ReactNode;
  hasWideLanes: boolean;
  /** Centred over the highway. */
  children: ReactNode;
};

/** The highway and its meters, which use the free top corners of the highway wherever there are any. */
export function GameStage({ session, header, hasWideLanes, children }: GameStageProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const hasFreeCorners = isTablet || isShort;
  return (
    <View style={styles.fill}>
      <View style={isShort && styles.floatingHeader}>{header}</View>
      {!hasFreeCorners && <MeterRow session={session} />}
      <View style={styles.fill}>
        <Highway session={session} hasWideLanes={hasWideLanes} style={styles.fill} />
        {hasFreeCorners && <CornerMeters session={session} />}
        <CountInOverlay session={session} />
        <View style={[StyleSheet.absoluteFill, styles.overlay]}>
          <View style={styles.overlayContent}>{children}</View>
          <SkipOutroButton session={session} />
        </View>
      </View>
    </View>
  );
}

function MeterRow({ session }: { session: PracticeSession }): ReactElement {
  const isScored = useSessionState(session, (state) => !state.isStepMode);
  return (
    <View style={styles.meterRow}>
      <View style={styles.fill}>{isScored && <ComboMeter session={session} />}</View>
      <GradeFlash session={session} style={styles.rowGrade} />
      <View style={styles.fill}>{isScored && <TimingMeter session={session} />}</View>
    </View>
  );
}

function CornerMeters({ session }: { session: PracticeSession }): ReactElement {
  const { width, height, isShort } = useWindowLayout();
  const isScored = useSessionState(session, (state) => !state.isStepMode);
  const tabletTop = width > height ? '16%' : SPACING.xl;
  return (
    <View style={[styles.corners, isShort ? { top: 60 } : { top: tabletTop, paddingHorizontal: '1%' }]}>
      <View>{isScored && <ComboMeter session={session} />}</View>
      <View style={{ minWidth: 0.14 * width }}>
        <GradeFlash session={session} />
        {isScored && <TimingMeter session={session} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  floatingHeader: { position: 'absolute', left: 0, right: 0, zIndex: 1, pointerEvents: 'box-none' },
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'box-none' },
  overlayContent: { width: '100%', maxWidth: 400 },
  meterRow: { flexDirection: 'row', alignItems: 'center', marginVertical: SPACING.sm },
  rowGrade: { minWidth: 130 },
  corners: {
    position: 'absolute',
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
});
