import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/hooks/use-colors';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: string };

/** A decorative icon. The control around it carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors.label} />;
}
