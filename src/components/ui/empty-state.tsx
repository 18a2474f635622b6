import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  isError?: boolean;
  /** Buttons for the next action. */
  children?: ReactNode;
};

export function EmptyState({ icon, title, message, isError, children }: EmptyStateProps): ReactElement {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  const color = isError ? colors.miss : colors.primary;
  return (
    <YStack
      alignItems="center"
      alignSelf="center"
      width="100%"
      maxWidth={480}
      gap={SPACING.sm}
      padding={isShort ? SPACING.sm : SPACING.xl}
    >
      {!isShort && (
        <YStack
          padding={SPACING.md}
          marginBottom={SPACING.sm}
          borderRadius={RADIUS.pill}
          backgroundColor={applyOpacity(color, 0.07)}
        >
          <YStack
            width={76}
            height={76}
            alignItems="center"
            justifyContent="center"
            borderRadius={RADIUS.pill}
            backgroundColor={applyOpacity(color, 0.14)}
          >
            <Icon name={icon} size={36} color={color} />
          </YStack>
        </YStack>
      )}
      <Text role="heading" variant="section" align="center">
        {title}
      </Text>
      <Text isMuted align="center">
        {message}
      </Text>
      {children && (
        <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.md} marginTop={SPACING.md}>
          {children}
        </XStack>
      )}
    </YStack>
  );
}
