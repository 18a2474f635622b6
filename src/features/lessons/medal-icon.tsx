import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { applyOpacity, type ThemeName } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';
import type { Medal } from '@/lib/progress/lesson-rewards';

const MEDAL_COLORS: Record<ThemeName, Record<Medal, string>> = {
  dark: { bronze: '#E0965A', silver: '#D5DEE8', gold: '#FFC53D' },
  paper: { bronze: '#A85A1E', silver: '#66788C', gold: '#C48000' },
};

type MedalIconProps = { medal: Medal; isEarned: boolean; size: number };

/** A medal that is not earned is an outline. */
export function MedalIcon({ medal, isEarned, size }: MedalIconProps): ReactElement {
  const colors = useColors();
  const color = isEarned ? MEDAL_COLORS[colors.themeName][medal] : applyOpacity(colors.labelMuted, 0.6);
  return <Icon name={isEarned ? 'medal' : 'medal-outline'} size={size} color={color} />;
}
