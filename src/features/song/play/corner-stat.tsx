import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

type CornerStatProps = { label: string; value: string; accessibilityLabel?: string };

/** A figure beside a tablet's highway, large enough to read from the kit. */
export function CornerStat({ label, value, accessibilityLabel = label }: CornerStatProps): ReactElement {
  return (
    <View accessible role="group" aria-label={`${accessibilityLabel}: ${value}`}>
      <Text variant="display" isNumeric align="center" allowFontScaling={false}>
        {value}
      </Text>
      <Text align="center">{label}</Text>
    </View>
  );
}
