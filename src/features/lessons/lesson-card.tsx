import { XStack, YStack } from '@tamagui/stacks';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { presentToast } from '@/components/ui/toast-store';
import { Touchable } from '@/components/ui/touchable';
import { type GradientName, GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';
import { buildLesson } from '@/lib/lessons/lessons';
import type { LessonUnitId } from '@/lib/progress/course-outline';
import { getLessonStars, getNextLessonId, isLessonUnlocked } from '@/lib/progress/profile';
import { NotationPreview } from '@/player/notation/notation-preview';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { Stars } from './stars';

const UNIT_GRADIENTS: Record<LessonUnitId, GradientName> = {
  hihat: 'blue',
  snare: 'red',
  kick: 'orange',
  grooves: 'violet',
};

export const LOCKED_LESSON_MESSAGE = 'Earn a star in the lesson before this one to unlock it.';

export function LessonCard({ lessonId }: { lessonId: string }): ReactElement | null {
  const colors = useColors();
  const profile = useProfileStore();
  const lesson = useMemo(() => buildLesson(lessonId), [lessonId]);
  if (!lesson) return null;
  const isUnlocked = isLessonUnlocked(profile, lessonId);
  const isNext = getNextLessonId(profile) === lessonId;

  return (
    <Touchable
      aria-label={isUnlocked ? lesson.title : `${lesson.title}, locked`}
      onPress={() => (isUnlocked ? router.navigate(`/play/lesson/${lessonId}`) : presentToast(LOCKED_LESSON_MESSAGE))}
      style={styles.fill}
    >
      <Card flexGrow={1} padding={0} borderRadius={RADIUS.lg} borderColor={isNext ? colors.primary : colors.border}>
        <LinearGradient
          colors={isUnlocked ? GRADIENTS[UNIT_GRADIENTS[lesson.unit]] : [colors.surfaceRaised, colors.surfaceRaised]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.7, y: 0.9 }}
          style={styles.artwork}
        >
          <NotationPreview
            score={lesson.score}
            hasClef={false}
            hasMeter={false}
            color={isUnlocked ? '#FFFFFF' : colors.labelMuted}
            style={styles.fill}
          />
        </LinearGradient>
        <YStack flexGrow={1} gap={2} padding={SPACING.md}>
          <Text
            variant="label"
            isMuted
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >{`Lesson ${lesson.order} · ${lesson.bpm} BPM`}</Text>
          <Text weight="bold" isMuted={!isUnlocked} numberOfLines={2} style={styles.title}>
            {lesson.title}
          </Text>
          <XStack minHeight={28} alignItems="center" justifyContent="space-between">
            {isUnlocked ? (
              <Stars count={getLessonStars(profile, lessonId)} size={18} />
            ) : (
              <Badge label="Locked" icon="lock-closed" />
            )}
            {isNext && <Badge label="Next" icon="play" color={colors.primary} />}
          </XStack>
        </YStack>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { flexGrow: 1 },
  artwork: { height: 108, padding: SPACING.md },
});
