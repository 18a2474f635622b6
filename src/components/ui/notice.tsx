import { XStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { applyOpacity } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type NoticeProps = {
  message: string;
  tone?: 'info' | 'warning' | 'error';
  icon?: IconName;
  /** A trailing action. */
  children?: ReactNode;
};

/** An inline message that stays while its condition holds. */
export function Notice({ message, tone = 'info', icon, children }: NoticeProps): ReactElement {
  const colors = useColors();
  const { isWide } = useWindowLayout();
  // A phone has room for the icon or the action beside the message, but not both.
  const hasIcon = isWide || !children;
  const color = { info: colors.primary, warning: colors.good, error: colors.miss }[tone];
  return (
    <XStack
      alignItems="center"
      gap={SPACING.md}
      paddingHorizontal={SPACING.lg}
      paddingVertical={SPACING.md}
      borderRadius={RADIUS.md}
      backgroundColor={applyOpacity(color, 0.13)}
    >
      {hasIcon && <Icon name={icon ?? (tone === 'info' ? 'information-circle' : 'alert-circle')} color={color} />}
      <Text role="alert" variant="caption" style={{ flex: 1 }}>
        {message}
      </Text>
      {children}
    </XStack>
  );
}
