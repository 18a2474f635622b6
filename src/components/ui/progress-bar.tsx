import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RADIUS } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { clamp } from '@/lib/math';

type ProgressBarProps = {
  /** The accessible name. */
  label: string;
  /** 0 to 1. */
  progress: number;
  color?: string;
  height?: number;
};

export function ProgressBar({ label, progress, color, height = 6 }: ProgressBarProps): ReactElement {
  const colors = useColors();
  const percent = clamp(progress, 0, 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.surfaceRaised }}
    >
      <View
        style={{ height, width: `${percent}%`, borderRadius: RADIUS.pill, backgroundColor: color ?? colors.primary }}
      />
    </View>
  );
}
