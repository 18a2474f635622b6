import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

type ResultCardProps = {
  title: string;
  caption: string;
  /** A button: beside the title on a tablet, otherwise below the content. */
  action?: ReactNode;
  children: ReactNode;
};

/** An inset panel of the results sheet. */
export function ResultCard({ title, caption, action, children }: ResultCardProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  return (
    <YStack
      gap={SPACING.sm}
      padding={isTablet ? SPACING.lg : SPACING.md}
      borderRadius={RADIUS.lg}
      backgroundColor={colors.background}
    >
      <XStack alignItems="center" gap={SPACING.md}>
        <YStack flex={1}>
          <Text role="heading" variant={isTablet ? 'card' : 'body'} weight="bold">
            {title}
          </Text>
          <Text variant="caption" isMuted>
            {caption}
          </Text>
        </YStack>
        {isTablet && action}
      </XStack>
      {children}
      {!isTablet && action}
    </YStack>
  );
}
