import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { CLICK_COUNT, type ClickOffset, countPlayedClicks, summarizeOffsets } from '@/lib/midi/calibration';

import { formatOffset } from '../format-offset';
import type { CalibrationPrompt } from './get-calibration-prompt';
import { OffsetPlot } from './offset-plot';

type CalibrationCardProps = {
  prompt: CalibrationPrompt;
  offsets: readonly ClickOffset[];
  isGraded: boolean;
  /** Puts the figures beside the prompt instead of below it. */
  isWide: boolean;
  /** Covers the plot. */
  children: ReactNode;
};

export function CalibrationCard({ prompt, offsets, isGraded, isWide, children }: CalibrationCardProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const summary = summarizeOffsets(offsets);
  const toneColor = prompt.tone && { success: colors.perfect, warning: colors.good }[prompt.tone];
  const statProps = { isCompact: !isTablet, align: isWide ? 'right' : 'center' } as const;
  return (
    <Card
      flexGrow={1}
      flexBasis={0}
      gap={isTablet ? SPACING.lg : SPACING.sm}
      padding={isTablet ? SPACING.xl : SPACING.lg}
    >
      <YStack flexDirection={isWide ? 'row' : 'column'} gap={isWide ? SPACING.xl : SPACING.sm}>
        <YStack flexGrow={1} flexShrink={1} gap={2}>
          <XStack alignItems="center" gap={SPACING.sm}>
            {prompt.tone && (
              <Icon
                name={prompt.tone === 'success' ? 'checkmark-circle' : 'alert-circle'}
                size={isTablet ? 26 : 20}
                color={toneColor}
              />
            )}
            <Text
              role="heading"
              aria-live="polite"
              variant={isTablet ? 'header' : 'card'}
              color={toneColor}
              style={{ flexShrink: 1 }}
            >
              {prompt.title}
            </Text>
          </XStack>
          <Text variant={isTablet ? 'body' : 'caption'} isMuted>
            {prompt.message}
          </Text>
        </YStack>
        <XStack justifyContent="space-around" gap={isTablet ? SPACING.xxl : SPACING.md}>
          <Stat label="Clicks" value={`${countPlayedClicks(offsets)}/${CLICK_COUNT}`} {...statProps} />
          <Stat
            label="Median"
            value={summary ? formatOffset(summary.medianMs) : '–'}
            color={colors.primary}
            {...statProps}
          />
          <Stat label="Spread" value={summary ? `±${Math.round(summary.spreadMs)} ms` : '–'} {...statProps} />
        </XStack>
      </YStack>
      <View style={{ flex: 1 }}>
        <OffsetPlot offsets={offsets} isGraded={isGraded} />
        {children}
      </View>
    </Card>
  );
}
