import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/chip';
import type { IconName } from '@/components/ui/icon';
import type { ThemeColors } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

import type { SpeedTrainer } from './use-speed-trainer';

type SpeedTrainerChipProps = { trainer: SpeedTrainer; onPress: () => void; isIconOnly?: boolean };

type ChipContent = { label: string; accessibilityLabel?: string; icon: IconName; iconColor?: string };

/** Returns the label and icon that show the progress of a running trainer. */
export function getSpeedTrainerChipProps({ state, scale }: SpeedTrainer, colors: ThemeColors): ChipContent {
  if (!state) return { label: 'Speed trainer', icon: 'trending-up' };
  const target = `${state.plan.targetTempo} ${scale.unit}`;
  const { isCleanAtTarget } = state;
  const label = isCleanAtTarget ? `Clean at ${target}` : `${state.tempo} of ${target}`;
  return {
    label,
    accessibilityLabel: `Speed trainer: ${label}`,
    icon: isCleanAtTarget ? 'checkmark-circle' : 'speedometer',
    iconColor: isCleanAtTarget ? colors.perfect : colors.primary,
  };
}

/** The button for `SpeedTrainerSheet`. */
export function SpeedTrainerChip({ trainer, ...chipProps }: SpeedTrainerChipProps): ReactElement {
  const colors = useColors();
  return <Chip {...getSpeedTrainerChipProps(trainer, colors)} {...chipProps} />;
}
