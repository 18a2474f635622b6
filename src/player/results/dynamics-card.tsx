import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { DynamicsRemark } from '@/lib/practice/dynamics-text';

import { ResultCard } from './result-card';

export function DynamicsCard({ remarks }: { remarks: readonly DynamicsRemark[] }): ReactElement {
  const colors = useColors();
  const advice = remarks.find(({ isMastered }) => !isMastered)?.advice;
  return (
    <ResultCard title="Your touch" caption={advice ?? 'That came through clearly.'}>
      <XStack flexWrap="wrap" columnGap={SPACING.xl} rowGap={SPACING.sm}>
        {remarks.map(({ label, text, isMastered }) => (
          <XStack
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${text}`}
            alignItems="center"
            gap={SPACING.sm}
          >
            <Icon
              name={isMastered ? 'checkmark-circle' : 'alert-circle'}
              color={isMastered ? colors.perfect : colors.good}
            />
            <YStack>
              <Text variant="label" weight="medium" isMuted>
                {label}
              </Text>
              <Text variant="caption" weight="bold" isNumeric>
                {text}
              </Text>
            </YStack>
          </XStack>
        ))}
      </XStack>
    </ResultCard>
  );
}
