import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { YStack } from 'tamagui';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type GradientName, GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useRudimentProgressStore } from '@/features/progress/progress-stores';
import { useColors } from '@/hooks/use-colors';
import { getGraceCount } from '@/lib/engine/strokes';
import { getBestBpm } from '@/lib/progress/rudiment-progress';
import type { RudimentFamily } from '@/lib/rudiments/rudiment-patterns';
import { getOtherHand, type Rudiment } from '@/lib/rudiments/rudiments';

const FAMILY_GRADIENTS: Record<RudimentFamily, GradientName> = {
  roll: 'red',
  diddle: 'blue',
  flam: 'violet',
  drag: 'teal',
};

export function RudimentRow({ rudiment }: { rudiment: Rudiment }): ReactElement {
  const { id, name, family, sticking, accents, ornaments } = rudiment;
  const colors = useColors();
  const bestBpm = useRudimentProgressStore((progress) => getBestBpm(progress, id));
  return (
    <Touchable
      aria-label={name}
      accessibilityHint={`Rudiment ${id}`}
      onPress={() => router.navigate(`/play/rudiment/${id}`)}
      style={styles.row}
    >
      <Card flexDirection="row" alignItems="center" gap={SPACING.md} padding={SPACING.md} borderRadius={RADIUS.lg}>
        <LinearGradient colors={GRADIENTS[FAMILY_GRADIENTS[family]]} end={{ x: 0.6, y: 0.8 }} style={styles.number}>
          <Text variant="section" weight="heavy" color="#FFFFFF">
            {id}
          </Text>
        </LinearGradient>
        <YStack flex={1}>
          <Text variant="card" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {sticking.map((hand, index) => {
              const graceText = getOtherHand(hand)
                .toLowerCase()
                .repeat(getGraceCount({ ornament: ornaments[index] }));
              return (
                <Text
                  key={index}
                  variant="caption"
                  weight={accents[index] ? 'heavy' : 'semibold'}
                  color={accents[index] ? colors.primary : colors.labelMuted}
                >
                  {`${graceText}${hand} `}
                </Text>
              );
            })}
          </Text>
        </YStack>
        {bestBpm === null ? (
          <Icon name="chevron-forward" size={18} color={colors.labelMuted} />
        ) : (
          <Badge label={`${bestBpm} BPM`} icon="trophy" color={colors.good} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1 },
  number: { width: 48, height: 48, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
});
