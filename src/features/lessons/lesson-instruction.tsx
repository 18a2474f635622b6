import type { ReactElement } from 'react';
import { XStack, YStack } from 'tamagui';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import type { DrumSymbol } from '@/lib/lessons/drum-symbols';
import { LANE_IDS, LANE_LABELS } from '@/lib/score/lanes';

import { SymbolIllustration } from './symbol-illustration';

const NON_BREAKING_HYPHEN = '\u2011';
const LANE_NAME_PATTERN = new RegExp(`\\b(${Object.values(LANE_LABELS).join('|')})\\b`, 'i');

/** The lesson's text, with each pad name in its lane's colour. */
export function InstructionText({ text, variant }: { text: string; variant: TextVariant }): ReactElement {
  const colors = useColors();
  return (
    <Text variant={variant} weight="medium">
      {text.split(LANE_NAME_PATTERN).map((part, index) => {
        const lane = LANE_IDS.find((laneId) => LANE_LABELS[laneId].toLowerCase() === part.toLowerCase());
        return lane ? (
          <Text key={index} variant={variant} weight="bold" color={colors.lanes[lane]}>
            {part.replace('-', NON_BREAKING_HYPHEN)}
          </Text>
        ) : (
          part
        );
      })}
    </Text>
  );
}

export function NewSymbols({
  symbols,
  height,
}: {
  symbols: readonly DrumSymbol[];
  height: number;
}): ReactElement | null {
  const colors = useColors();
  if (symbols.length === 0) return null;
  return (
    <XStack
      alignItems="center"
      justifyContent="center"
      gap={SPACING.md}
      paddingHorizontal={SPACING.md}
      borderRadius={RADIUS.md}
      backgroundColor={colors.background}
    >
      {symbols.length === 1 && (
        <YStack flexShrink={1}>
          <Text variant="label" weight="bold" color={colors.primary}>
            NEW
          </Text>
          <Text weight="bold">{symbols[0].name}</Text>
        </YStack>
      )}
      {symbols.map((symbol) => (
        <SymbolIllustration key={symbol.name} symbol={symbol} height={height} />
      ))}
    </XStack>
  );
}
