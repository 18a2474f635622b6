import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';

import type { SpeedTrainer } from './use-speed-trainer';

type SpeedTrainerChipProps = { trainer: SpeedTrainer; onPress: () => void; isIconOnly?: boolean };

/** The button for `SpeedTrainerSheet`. It shows the progress of a running trainer. */
export function SpeedTrainerChip({ trainer: { state, scale }, ...chipProps }: SpeedTrainerChipProps): ReactElement {
  const colors = useColors();
  if (!state) return <Chip label="Speed trainer" icon="trending-up" {...chipProps} />;
  const target = `${state.plan.targetTempo} ${scale.unit}`;
  const hasReachedTarget = state.bestCleanTempo === state.plan.targetTempo;
  const label = hasReachedTarget ? `Clean at ${target}` : `${state.tempo} of ${target}`;
  return (
    <Chip
      label={label}
      accessibilityLabel={`Speed trainer: ${label}`}
      icon={hasReachedTarget ? 'checkmark-circle' : 'speedometer'}
      iconColor={hasReachedTarget ? colors.perfect : colors.primary}
      {...chipProps}
    />
  );
}
