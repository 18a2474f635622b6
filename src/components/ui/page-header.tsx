import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { IconButton } from './icon-button';
import { navigateBack } from './navigate-back';
import { Text } from './text';

export type PageHeaderProps = {
  title: string;
  subtitle?: string;
  hasBackButton?: boolean;
  /** Chips and icon buttons after the title. */
  actions?: ReactNode;
};

export function PageHeader({ title, subtitle, hasBackButton, actions }: PageHeaderProps): ReactElement {
  const { isTablet, isShort } = useWindowLayout();
  const hasLargeTitle = isTablet || (!hasBackButton && !isShort);
  return (
    <XStack minHeight={TOUCH_TARGET_SIZE} alignItems="center" gap={SPACING.md}>
      {hasBackButton && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
      <YStack flexGrow={1} flexShrink={hasBackButton ? 1 : 0}>
        <Text
          role="heading"
          variant={hasLargeTitle ? 'page' : 'header'}
          numberOfLines={1}
          adjustsFontSizeToFit
          allowFontScaling={!hasLargeTitle}
        >
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" isMuted numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {actions}
    </XStack>
  );
}
