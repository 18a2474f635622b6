import { YStack } from '@tamagui/stacks';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { ProgressBar } from '@/components/ui/progress-bar';
import { SPACING } from '@/constants/layout';
import { useBottomInset } from '@/hooks/use-bottom-inset';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { getPadCheckSteps } from '@/lib/midi/pad-check';
import type { PadTarget } from '@/lib/midi/pad-zones';
import { LANE_IDS } from '@/lib/score/lanes';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { confirmKitPad, markKitPadMissing } from '../edit-kit';
import { KitPage } from '../kit-page';
import { KitPicture } from '../kit-picture';
import { PadCheckStep } from './pad-check-step';
import { PadCheckSummary } from './pad-check-summary';

type CheckProgress = {
  /** Fixed at the first answer, because an assignment changes the profile. */
  steps: readonly PadTarget[];
  /** The indices of the steps that were shown, ending with the current one. */
  stepHistory: readonly number[];
};

export function PadCheckScreen(): ReactElement {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // Held outside `KitPage`, which unmounts its content while the kit is unplugged.
  const [progressByKitName, setProgressByKitName] = useState(new Map<string, CheckProgress>());
  return (
    <KitPage
      title="Pad check"
      isScrollable={false}
      renderContent={(kit) => (
        <PadCheck
          kit={kit}
          progress={progressByKitName.get(kit.name) ?? { steps: getPadCheckSteps(kit.profile), stepHistory: [0] }}
          onProgress={(progress) => setProgressByKitName(new Map(progressByKitName).set(kit.name, progress))}
        />
      )}
    />
  );
}

type PadCheckProps = { kit: KitSetup; progress: CheckProgress; onProgress: (progress: CheckProgress) => void };

function PadCheck({ kit, progress: { steps, stepHistory }, onProgress }: PadCheckProps): ReactElement {
  const colors = useColors();
  const { isShort, isTablet } = useWindowLayout();
  const paddingBottom = useBottomInset();
  const stepIndex = stepHistory[stepHistory.length - 1];
  const step = steps.at(stepIndex);
  const stepLane = step?.lane;
  const dimmedLanes = useMemo(
    () => (stepLane ? LANE_IDS.filter((lane) => lane !== stepLane) : kit.missingLanes),
    [stepLane, kit.missingLanes],
  );

  function goToStep(index: number): void {
    onProgress({ steps, stepHistory: [...stepHistory, index] });
  }

  function confirmPad(target: PadTarget): void {
    confirmKitPad(kit.name, target);
    goToStep(stepIndex + 1);
  }

  function markPadMissing(target: PadTarget): void {
    markKitPadMissing(kit.name, target);
    goToStep(steps.map(({ lane }) => lane).lastIndexOf(target.lane) + 1);
  }

  return (
    <YStack flex={1} flexDirection={isShort ? 'row' : 'column'} gap={SPACING.lg} paddingBottom={paddingBottom}>
      <Card
        flexShrink={1}
        gap={SPACING.md}
        padding={isTablet ? SPACING.xl : SPACING.lg}
        {...(isShort ? { width: '62%' } : { minHeight: 250 })}
      >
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
            onConfirm={() => confirmPad(step)}
            onMarkMissing={steps[stepIndex - 1]?.lane === step.lane ? undefined : () => markPadMissing(step)}
            onSkip={() => goToStep(stepIndex + 1)}
            onBack={stepIndex > 0 ? () => onProgress({ steps, stepHistory: stepHistory.slice(0, -1) }) : undefined}
          />
        ) : (
          <PadCheckSummary kit={kit} onRestart={() => onProgress({ steps, stepHistory: [0] })} />
        )}
      </Card>
      <KitPicture dimmedLanes={dimmedLanes} style={styles.picture} />
    </YStack>
  );
}

const styles = StyleSheet.create({ picture: { flex: 1, minHeight: 160 } });
