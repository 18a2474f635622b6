import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';

type StatProps = {
  value: string;
  label: string;
  color?: string;
  align?: 'left' | 'center' | 'right';
  isCompact?: boolean;
};

/** A large figure over its caption. Its accessible name is "<label>: <value>". */
export function Stat({ value, label, color, align = 'left', isCompact }: StatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${label}: ${value}`}>
      <Text
        variant={isCompact ? 'section' : 'header'}
        weight="heavy"
        isNumeric
        color={color}
        align={align}
        numberOfLines={1}
      >
        {value}
      </Text>
      <Text variant="caption" isMuted align={align} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
