import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { type DimensionValue, ScrollView } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/layout';
import type { TextVariant } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { DrumSymbol } from '@/lib/lessons/drum-symbols';
import type { Exercise } from '@/lib/lessons/exercise';
import { LANE_IDS, LANE_LABELS } from '@/lib/score/lanes';

import { SymbolIllustration } from '../symbol-illustration';

const NON_BREAKING_HYPHEN = '\u2011';
const LANE_NAME_PATTERN = new RegExp(`\\b(${Object.values(LANE_LABELS).join('|')})\\b`, 'i');

const DEFAULT_MAX_HEIGHT_RATIO = 0.21;
/** In a shorter window, four lines of text and a large symbol exceed the default `maxHeight`. */
const LARGE_SYMBOL_MIN_WINDOW_HEIGHT = 730;

type ExerciseInstructionProps = {
  exercise: Exercise;
  /** Puts the symbols beside the text instead of below it. */
  isRow?: boolean;
  /** Defaults to a fifth of the window. */
  maxHeight?: DimensionValue;
};

/** The text and the new symbols of `exercise`. They scroll when they exceed `maxHeight`. */
export function ExerciseInstruction({ exercise, isRow, maxHeight }: ExerciseInstructionProps): ReactElement {
  const { height, isTablet, isShort } = useWindowLayout();
  const phoneVariant = isShort ? 'caption' : 'body';
  const hasLargeSymbols = isTablet || (height >= LARGE_SYMBOL_MIN_WINDOW_HEIGHT && exercise.newSymbols.length === 1);
  return (
    <ScrollView
      style={{ flexGrow: 0, maxHeight: maxHeight ?? height * DEFAULT_MAX_HEIGHT_RATIO }}
      contentContainerStyle={
        isRow ? { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg } : { gap: SPACING.sm }
      }
    >
      <YStack flex={isRow ? 1 : undefined}>
        <InstructionText text={exercise.text} variant={isTablet ? 'section' : phoneVariant} />
      </YStack>
      <NewSymbols symbols={exercise.newSymbols} height={hasLargeSymbols ? 64 : 48} />
    </ScrollView>
  );
}

/** An exercise's text, with each pad name in its lane's colour. */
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
