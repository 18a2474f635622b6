import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { capitalizeFirstLetter } from '@/lib/format-text';
import type { Lesson } from '@/lib/lessons/lessons';
import { TEMPO_LEVELS } from '@/lib/progress/lesson-rewards';
import { getMedalCount, isLessonPassed } from '@/lib/progress/profile';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { MedalIcon } from './medal-icon';

type TempoLevelPickerProps = {
  lesson: Lesson;
  /** The selected level, or 0 for none. */
  tempoLevel: number;
  onSelect: (rate: number) => void;
};

/** The lesson's three tempos with their medals. The faster two need a star. */
export function TempoLevelPicker({ lesson, tempoLevel, onSelect }: TempoLevelPickerProps): ReactElement {
  const colors = useColors();
  const medalCount = useProfileStore((profile) => getMedalCount(profile, lesson.id));
  const isPassed = useProfileStore((profile) => isLessonPassed(profile, lesson.id));
  return (
    <XStack role="radiogroup" aria-label="Tempo level" gap={SPACING.sm}>
      {TEMPO_LEVELS.map(({ tempoLevel: level, medal, rate }) => {
        const isSelected = level === tempoLevel;
        const name = capitalizeFirstLetter(medal);
        const bpmText = `${Math.round(lesson.bpm * rate)} BPM`;
        return (
          <Touchable
            key={medal}
            role="radio"
            aria-label={`${name}, ${bpmText}${level <= medalCount ? ', won' : ''}`}
            aria-checked={isSelected}
            disabled={level > 1 && !isPassed}
            onPress={() => onSelect(rate)}
            style={[
              styles.option,
              {
                borderColor: isSelected ? colors.primary : colors.border,
                backgroundColor: isSelected ? colors.primaryTint : colors.background,
              },
            ]}
          >
            <MedalIcon medal={medal} isEarned={level <= medalCount} size={24} />
            <YStack flexShrink={1}>
              <Text variant="caption" weight="bold" numberOfLines={1} maxFontSizeMultiplier={1}>
                {name}
              </Text>
              <Text variant="label" weight="medium" isMuted numberOfLines={1} maxFontSizeMultiplier={1}>
                {bpmText}
              </Text>
            </YStack>
          </Touchable>
        );
      })}
    </XStack>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    height: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderWidth: 1,
    borderRadius: RADIUS.md,
  },
});
