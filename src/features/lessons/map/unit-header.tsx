import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { formatPercent } from '@/lib/format-text';
import type { LessonUnit } from '@/lib/progress/course-outline';
import { MAX_LESSON_STARS, UNIT_TEST_ACCURACY } from '@/lib/progress/lesson-rewards';
import { countPassedLessons, countStars, getLessonAccess, type Profile } from '@/lib/progress/profile';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { UNIT_GRADIENTS } from './unit-gradients';

export const UNIT_HEADER_HEIGHT = 64;

type UnitHeaderProps = { unit: LessonUnit; unitNumber: number; isOpen: boolean; onPress: () => void };

function formatUnitProgress(profile: Profile, { id, lessonCount }: LessonUnit, isOpen: boolean): string {
  if (getLessonAccess(profile, `${id}-1`) !== 'unlocked') {
    return isOpen ? `Test out: ${formatPercent(UNIT_TEST_ACCURACY)} in the last lesson` : `${lessonCount} lessons`;
  }
  const starText = `${countStars(profile, [id])} of ${lessonCount * MAX_LESSON_STARS} stars`;
  return `${countPassedLessons(profile, [id])} of ${lessonCount} done · ${starText}`;
}

/** Opens or closes the cards of `unit`. */
export function UnitHeader({ unit, unitNumber, isOpen, onPress }: UnitHeaderProps): ReactElement {
  const colors = useColors();
  const progressText = useProfileStore((profile) => formatUnitProgress(profile, unit, isOpen));
  return (
    <Pressable
      role="button"
      aria-label={`${unit.title} unit`}
      aria-expanded={isOpen}
      accessibilityHint={progressText}
      onPress={onPress}
      style={({ pressed }) => [
        styles.header,
        { borderColor: colors.border, backgroundColor: pressed ? colors.surfaceRaised : colors.surface },
      ]}
    >
      <View style={[styles.number, { backgroundColor: GRADIENTS[UNIT_GRADIENTS[unit.id]][1] }]}>
        <Text variant="card" weight="heavy" color="#FFFFFF" allowFontScaling={false}>
          {unitNumber}
        </Text>
      </View>
      <View style={styles.text}>
        <Text variant="card">{unit.title}</Text>
        <Text variant="caption" isMuted>
          {progressText}
        </Text>
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={20} color={colors.labelMuted} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: UNIT_HEADER_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADIUS.lg,
  },
  number: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.sm },
  text: { flex: 1 },
});
