import { XStack, YStack } from '@tamagui/stacks';
import { router, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Glow } from '@/components/ui/glow';
import type { IconName } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RunResult } from '@/lib/engine/run-result';
import { analyzeRunTiming } from '@/lib/practice/drift';
import { analyzeDynamics } from '@/lib/practice/dynamics';
import { describeDynamics, describeStrokeBalance } from '@/lib/practice/dynamics-text';
import { analyzeStrokeBalance } from '@/lib/practice/stroke-balance';
import type { TimingGrouping } from '@/lib/practice/timing-analysis';
import { getReviewPath, useLatestTakeStore } from '@/stores/takes/takes-store';

import { DynamicsCard } from './dynamics-card';
import { type ResultStat, ResultStats } from './result-stats';
import { consumePlayRequest, type ReviewReturn } from './review-return';
import { TimingCard } from './timing-card';
import { useDrummingGuard } from './use-drumming-guard';
import { WeakBarsCard, type WeakBarsOptions } from './weak-bars-card';
import { usePlanActions } from '../plan/use-plan-actions';
import { type KitAction, KitControl } from '../tools/kit-control';

const SINGLE_COLUMN_WIDTH = 760;
const GUARDED_OPACITY = 0.45;

export type ResultAction = KitAction & { icon?: IconName };

type ResultsSheetProps = {
  /** Null closes the sheet. */
  result: RunResult | null;
  onClose: () => void;
  /** Shown above the title: stars, a "New best" badge. */
  heading?: ReactNode;
  title: string;
  subtitle?: string;
  /** Shown between the accuracy and the grade counts, except in step mode. */
  stats?: readonly ResultStat[];
  /** Defaults to `lane`. `hand` also compares the strength of the strokes. */
  timingGrouping?: TimingGrouping;
  /** Adds the accuracy of each bar and "Practise weakest bars". */
  weakBars?: WeakBarsOptions;
  /** Loops the bars that the user chose in Review. Defaults to `weakBars.onPractise`. */
  onLoop?: WeakBarsOptions['onPractise'];
  primaryAction: ResultAction;
  secondaryAction?: ResultAction;
  /** Rows below the statistics, such as new achievements. */
  children?: ReactNode;
};

/** The results of every player. It hides while another screen, such as calibration, covers the player. */
export function ResultsSheet({ result, ...props }: ResultsSheetProps): ReactElement | null {
  const isFocused = useIsFocused();
  return result && isFocused ? <OpenResultsSheet result={result} {...props} /> : null;
}

function OpenResultsSheet(props: ResultsSheetProps & { result: RunResult }): ReactElement {
  const { result, timingGrouping = 'lane', weakBars } = props;
  const { primaryAction, secondaryAction } = usePlanActions(props);
  const colors = useColors();
  const { isTablet, isShort, width, height, gutter } = useWindowLayout();
  const { performance } = result;
  const analysis = useMemo(() => analyzeRunTiming(performance, timingGrouping), [performance, timingGrouping]);
  const dynamicsRemarks = useMemo(
    () =>
      timingGrouping === 'hand'
        ? describeStrokeBalance(analyzeStrokeBalance(performance))
        : describeDynamics(analyzeDynamics(performance)),
    [performance, timingGrouping],
  );
  const { isDrumming, reportTouch } = useDrummingGuard();
  const hasBarStrip = weakBars !== undefined && result.barCounts.size > 0;
  const dynamicsCard = dynamicsRemarks.length > 0 && <DynamicsCard remarks={dynamicsRemarks} />;
  // One column has room for two cards on a tablet in landscape, and for none on a phone.
  const hasColumns = isShort
    ? hasBarStrip || analysis !== null
    : isTablet && width > height && dynamicsRemarks.length > 0;
  const columnStyle = hasColumns ? styles.column : styles.stack;
  const isDynamicsFirst = hasColumns || dynamicsRemarks.some(({ isMastered }) => !isMastered);

  const reviewPath = useLatestTakeStore(({ latest }) =>
    latest?.result === result ? getReviewPath(latest.summary) : null,
  );
  const onLoop = props.onLoop ?? weakBars?.onPractise;
  const returnsTo: ReviewReturn = onLoop ? 'loop' : 'retry';

  const resumeFromReview = useEffectEvent(() => {
    const request = consumePlayRequest();
    if (request?.loop) onLoop?.(request.loop);
    else if (request)
      ([primaryAction, secondaryAction].find((action) => action?.gesture === 'retry') ?? primaryAction).onPress();
  });
  useEffect(() => resumeFromReview(), []);

  const summary = (
    <>
      <YStack alignItems="center" gap={isShort ? 0 : SPACING.xs} paddingHorizontal={hasColumns ? 0 : TOUCH_TARGET_SIZE}>
        {props.heading}
        <Text role="heading" variant={isTablet ? 'header' : 'section'} align="center" numberOfLines={2}>
          {props.title}
        </Text>
        {props.subtitle ? (
          <Text variant={isShort ? 'caption' : 'body'} isMuted align="center">
            {props.subtitle}
          </Text>
        ) : null}
      </YStack>
      <ResultStats result={result} extraStats={props.stats} />
      {reviewPath && (
        <XStack justifyContent="center">
          <Chip
            label="Review this take"
            icon="headset"
            iconColor={colors.primary}
            trailingIcon="chevron-forward"
            onPress={() => router.navigate(`${reviewPath}?returnsTo=${returnsTo}`)}
          />
        </XStack>
      )}
      {props.children}
    </>
  );
  const footer = (
    <YStack flex={1} gap={isShort ? SPACING.sm : SPACING.md}>
      <XStack gap={SPACING.md} opacity={isDrumming ? GUARDED_OPACITY : 1}>
        {secondaryAction && <Button {...secondaryAction} variant="secondary" style={styles.button} />}
        <Button {...primaryAction} style={styles.button} />
      </XStack>
      <KitControl actions={secondaryAction ? [secondaryAction, primaryAction] : [primaryAction]} isBelowButtons />
    </YStack>
  );
  // The sheet opens under the player's fingers, so pad taps must not reach its buttons.
  const touchGuard = isDrumming && (
    <View testID="touch-guard" onTouchStart={reportTouch} style={StyleSheet.absoluteFill} />
  );

  return (
    <Sheet
      isOpen
      onClose={props.onClose}
      title="Results"
      isTitleHidden
      ignoresBackdropPress
      maxWidth={Math.min(width - 2 * gutter, hasColumns ? Infinity : SINGLE_COLUMN_WIDTH)}
      background={<Glow color={colors.primary} opacity={0.2} x={hasColumns ? 0.25 : 0.5} y={0} radius={0.4} />}
      footer={footer}
      overlay={touchGuard}
    >
      <YStack
        gap={SPACING.md}
        {...(hasColumns && { flexDirection: 'row', paddingRight: TOUCH_TARGET_SIZE + SPACING.xs })}
      >
        <View style={columnStyle}>
          {summary}
          {isDynamicsFirst && dynamicsCard}
        </View>
        <View style={columnStyle}>
          {hasBarStrip && <WeakBarsCard result={result} {...weakBars} />}
          {analysis && <TimingCard analysis={analysis} />}
          {!isDynamicsFirst && dynamicsCard}
        </View>
      </YStack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1 },
  column: { flex: 1, gap: SPACING.sm },
  stack: { gap: SPACING.md },
});
