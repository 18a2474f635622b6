import { XStack } from '@tamagui/stacks';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { navigateBack } from '@/components/ui/navigate-back';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { getLaneSubstitutions } from '@/lib/midi/lane-substitutions';
import { LANE_IDS, LANE_LABELS, type LaneId } from '@/lib/score/lanes';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { formatCheckedPads, hasCheckedAllPads } from '../kit-status';
import { PadCheckPrompt } from './pad-check-prompt';

type PadCheckSummaryProps = { kit: KitSetup; onRestart: () => void };

export function PadCheckSummary({ kit, onRestart }: PadCheckSummaryProps): ReactElement {
  const colors = useColors();
  const substitutions = getLaneSubstitutions(kit.missingLanes);

  function renderLaneBadge(lane: LaneId): ReactElement {
    const label = LANE_LABELS[lane];
    const substitute = substitutions[lane];
    if (substitute)
      return (
        <Badge
          key={lane}
          icon="swap-horizontal"
          color={colors.good}
          label={`${label} notes move to ${LANE_LABELS[substitute]}`}
        />
      );
    if (kit.checkedLanes.includes(lane))
      return <Badge key={lane} icon="checkmark" color={colors.perfect} label={label} />;
    return <Badge key={lane} label={`${label} skipped`} />;
  }

  const buttons = (
    <>
      <Button label="Check again" variant="secondary" onPress={onRestart} />
      {kit.isCalibrated ? (
        <Button label="Done" onPress={navigateBack} />
      ) : (
        <Button label="Next: calibrate" onPress={() => router.replace('/play/calibration')} />
      )}
    </>
  );
  return (
    <PadCheckPrompt buttons={buttons}>
      <Text role="heading" variant="header" align="center">
        {hasCheckedAllPads(kit) ? 'Pad check done' : `${formatCheckedPads(kit)} checked`}
      </Text>
      <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.sm}>
        {LANE_IDS.map(renderLaneBadge)}
      </XStack>
    </PadCheckPrompt>
  );
}
