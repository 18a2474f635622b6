import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

export function HeroCard({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  return (
    <Card flexGrow={1} justifyContent="center" gap={SPACING.sm} padding={isTablet ? SPACING.xl : 20}>
      <Glow color={colors.primary} opacity={colors.themeName === 'dark' ? 0.35 : 0.18} x={1} y={0} radius={0.85} />
      {children}
    </Card>
  );
}

type HeroHeadingProps = { caption: string; title: string; subtitle: string };

export function HeroHeading({ caption, title, subtitle }: HeroHeadingProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  return (
    <YStack alignSelf="stretch" gap={SPACING.xs}>
      <Text variant="label" weight="bold" color={colors.primary} style={{ letterSpacing: 0.8 }}>
        {caption}
      </Text>
      <Text variant={isTablet ? 'header' : 'section'} weight="heavy" numberOfLines={2}>
        {title}
      </Text>
      <Text variant={isTablet ? 'body' : 'caption'} isMuted>
        {subtitle}
      </Text>
    </YStack>
  );
}
