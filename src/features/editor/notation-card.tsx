import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Groove, hasNotes } from '@/lib/groove/groove';

import { GrooveNotation } from './groove-notation';

const PHONE_HEIGHT = 96;
const TABLET_HEIGHT_RATIO = 0.155;

type NotationCardProps = { groove: Groove; barIndex: number; isRecording: boolean; onOpenStarters: () => void };

/** The selected bar as notation, on a tablet with its neighbour. An empty groove shows how to begin instead. */
export function NotationCard({ groove, barIndex, isRecording, onOpenStarters }: NotationCardProps): ReactElement {
  const { isTablet, isShort, height } = useWindowLayout();
  const barCount = isTablet ? 2 : 1;
  const startBar = barIndex - (barIndex % barCount);
  const sizeProps = isShort
    ? { flex: 1 }
    : { height: isTablet ? Math.round(height * TABLET_HEIGHT_RATIO) : PHONE_HEIGHT };
  return (
    <Card
      {...sizeProps}
      paddingHorizontal={SPACING.md}
      paddingVertical={SPACING.xs}
      borderRadius={RADIUS.lg}
      justifyContent="center"
    >
      {hasNotes(groove.bars) || isRecording ? (
        <>
          <GrooveNotation
            groove={groove}
            startBar={startBar}
            barCount={barCount}
            label={`Notation from bar ${startBar + 1}`}
            style={{ flex: 1 }}
          />
          <Text
            variant="label"
            isMuted
            allowFontScaling={false}
            style={{ position: 'absolute', top: SPACING.sm, left: SPACING.md }}
          >
            {startBar + 1}
          </Text>
        </>
      ) : (
        <XStack width="100%" alignItems="center" gap={SPACING.md} paddingHorizontal={isTablet ? SPACING.md : 0}>
          <YStack flex={1}>
            <Text variant={isTablet ? 'section' : 'body'} weight="bold" maxFontSizeMultiplier={1.1}>
              Tap a square
            </Text>
            <Text variant={isTablet ? 'body' : 'caption'} isMuted maxFontSizeMultiplier={1.1}>
              Drag sideways to paint. Hold for accents, flams and more.
            </Text>
          </YStack>
          <Chip
            label={isTablet ? 'Starter grooves' : 'Starters'}
            accessibilityLabel="Starter grooves"
            icon="sparkles"
            onPress={onOpenStarters}
          />
        </XStack>
      )}
    </Card>
  );
}
