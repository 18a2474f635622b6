import { YStack } from '@tamagui/stacks';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getPadCheckSteps } from '@/lib/midi/pad-check';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';
import { type KitSetup, updateKnownKit } from '@/stores/kits/known-kits-store';

import { KitPage } from '../kit-page';
import { KitPicture } from '../kit-picture';
import { PadCheckStep } from './pad-check-step';
import { PadCheckSummary } from './pad-check-summary';

export function PadCheckScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return <KitPage title="Pad check" isScrollable={false} renderContent={(kit) => <PadCheck kit={kit} />} />;
}

function PadCheck({ kit }: { kit: KitSetup }): ReactElement {
  const colors = useColors();
  const { isShort, isTablet } = useWindowLayout();
  const paddingBottom = useBottomInset();
  // The steps stay fixed when an assignment changes the profile.
  const [steps] = useState(() => getPadCheckSteps(kit.profile));
  const [stepIndex, setStepIndex] = useState(0);
  const [confirmedLanes, setConfirmedLanes] = useState<readonly LaneId[]>([]);
  const step = steps.at(stepIndex);
  const dimmedLanes = useMemo(
    () => (step ? LANE_IDS.filter((lane) => lane !== step.lane) : kit.missingLanes),
    [step, kit.missingLanes],
  );

  function goToStep(index: number): void {
    setStepIndex(index);
    if (index === steps.length) updateKnownKit(kit.name, { hasCheckedPads: true });
  }

  function confirmLane(lane: LaneId): void {
    setConfirmedLanes([...confirmedLanes, lane]);
    updateKnownKit(kit.name, { missingLanes: kit.missingLanes.filter((other) => other !== lane) });
    goToStep(stepIndex + 1);
  }

  function markLaneMissing(lane: LaneId): void {
    updateKnownKit(kit.name, { missingLanes: [...new Set([...kit.missingLanes, lane])] });
    goToStep(steps.map((other) => other.lane).lastIndexOf(lane) + 1);
  }

  return (
    <YStack flex={1} flexDirection={isShort ? 'row' : 'column'} gap={SPACING.lg} paddingBottom={paddingBottom}>
      <Card padding={0} flexShrink={1} {...(isShort ? { width: '54%' } : { minHeight: 250 })}>
        <ScrollView contentContainerStyle={[styles.prompt, { padding: isTablet ? SPACING.xl : SPACING.lg }]}>
          <ProgressBar
            label="Pad check"
            progress={stepIndex / steps.length}
            color={step ? colors.primary : colors.perfect}
          />
          {step ? (
            <PadCheckStep
              key={stepIndex}
              kit={kit}
              target={step}
              caption={`Step ${stepIndex + 1} of ${steps.length}`}
              onConfirm={() => confirmLane(step.lane)}
              onMarkMissing={steps[stepIndex - 1]?.lane === step.lane ? undefined : () => markLaneMissing(step.lane)}
              onSkip={() => goToStep(stepIndex + 1)}
              onBack={stepIndex > 0 ? () => goToStep(stepIndex - 1) : undefined}
            />
          ) : (
            <PadCheckSummary kit={kit} confirmedLanes={confirmedLanes} onRestart={() => goToStep(0)} />
          )}
        </ScrollView>
      </Card>
      <KitPicture dimmedLanes={dimmedLanes} style={styles.picture} />
    </YStack>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'space-between', gap: SPACING.md },
  picture: { flex: 1, minHeight: 160 },
});
