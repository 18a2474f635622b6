import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { ScreenToast } from '@/components/ui/toast';
import { suspendToastTimeout, useHasScreenToast } from '@/components/ui/toast-store';
import { SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { KitGesture } from '@/lib/practice/kit-gestures';

import { StageStat } from './stage-stat';
import type { RecedingControls } from './use-receding-controls';
import { useStageNotice } from './use-stage-notice';
import { useLiveAccuracy, useLiveCombo } from '../live-stats';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';
import { TimingMeter } from '../timing-meter';

/** With these heights the music keeps 85 % of the window. */
export const STAGE_BAR_HEIGHTS = { tablet: 64, phone: 48 };

export const STEP_MODE_MESSAGE = 'The music waits until you play each note.';

type StageBarProps = {
  session: PracticeSession;
  controls: RecedingControls;
  /** The result of `usePlaybackGestures`. */
  gestures: readonly KitGesture[];
  /** The `StageStat` on each side. They default to the accuracy and the combo. */
  leftStat?: ReactNode;
  rightStat?: ReactNode;
  /** Replaces the timing meter while there is no gesture hint. */
  tempoText?: string;
  /** Replaces the timing meter and any hint. */
  action?: ReactNode;
};

/** Replaces a player's controls while they are receded: Pause, and the figures to read from behind the kit. */
export function StageBar(props: StageBarProps): ReactElement {
  const { session, controls, gestures, leftStat, rightStat, tempoText, action } = props;
  const { isTablet } = useWindowLayout();
  const isStepMode = useSessionState(session, (state) => state.isStepMode);
  const stageNotice = useStageNotice(session, gestures, action);
  const isCountingIn = useSessionState(session, (state) => state.countInBeat > 0);
  const hasToast = useHasScreenToast();
  // A toast in a row of its own would move the music while it plays.
  const showsToast = hasToast && !action && !isCountingIn;
  const isToastWaiting = hasToast && !showsToast;
  useEffect(() => (isToastWaiting ? suspendToastTimeout() : undefined), [isToastWaiting]);
  const notice = showsToast ? { content: <ScreenToast />, fillsBar: true } : stageNotice;
  const showsStats = !isStepMode && !notice?.fillsBar;

  function renderCenter(): ReactNode {
    if (notice) return notice.content;
    if (tempoText) {
      return (
        <Text
          variant={isTablet ? 'header' : 'card'}
          isNumeric
          align="center"
          numberOfLines={isTablet ? 1 : 2}
          allowFontScaling={false}
        >
          {tempoText}
        </Text>
      );
    }
    if (!isStepMode) return <TimingMeter session={session} style={styles.meter} />;
    return (
      <Text variant={isTablet ? 'section' : 'caption'} isMuted align="center" numberOfLines={2}>
        {STEP_MODE_MESSAGE}
      </Text>
    );
  }

  return (
    <View style={[styles.bar, isTablet ? styles.tabletBar : styles.phoneBar]}>
      <IconButton variant="tinted" icon="pause" label="Pause" onPress={() => session.pausePlayback()} />
      {showsStats && (leftStat ?? <StageAccuracy session={session} />)}
      <View style={styles.center}>{renderCenter()}</View>
      {showsStats && (rightStat ?? <StageCombo session={session} />)}
      {(isTablet || showsToast || !notice?.fillsBar) && (
        <IconButton
          variant="plain"
          icon="ellipsis-horizontal"
          label="Show controls"
          onPress={controls.revealControls}
        />
      )}
    </View>
  );
}

function StageAccuracy({ session }: { session: PracticeSession }): ReactElement {
  return <StageStat {...useLiveAccuracy(session)} align="left" />;
}

function StageCombo({ session }: { session: PracticeSession }): ReactElement {
  return <StageStat {...useLiveCombo(session)} align="right" />;
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center' },
  tabletBar: { height: STAGE_BAR_HEIGHTS.tablet, gap: SPACING.lg },
  phoneBar: { height: STAGE_BAR_HEIGHTS.phone, gap: SPACING.sm },
  center: { flex: 1, alignItems: 'center' },
  meter: { width: '100%', maxWidth: 280 },
});
