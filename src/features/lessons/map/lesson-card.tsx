import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/badge';
import { Text } from '@/components/ui/text';
import { presentToast } from '@/components/ui/toast-store';
import { Touchable } from '@/components/ui/touchable';
import { GRADIENTS } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { buildLessonCover } from '@/lib/lessons/lessons';
import type { OutlineLesson } from '@/lib/progress/course-outline';
import { TEMPO_LEVELS } from '@/lib/progress/lesson-rewards';
import { getLessonAccess, getLessonStars, getMedalCount } from '@/lib/progress/profile';
import { NotationPreview } from '@/player/notation/notation-preview';
import { useProfileStore } from '@/stores/progress/progress-stores';

import { UNIT_GRADIENTS } from './unit-gradients';
import { MedalIcon } from '../medal-icon';
import { Stars } from '../stars';

export const LOCKED_LESSON_MESSAGE = 'Earn a star in the lesson before this one to unlock it.';

const ACCESS_LABEL_SUFFIXES = { unlocked: '', unitTest: ', test out', locked: ', locked' };

export function LessonCard({ lesson, isNext }: { lesson: OutlineLesson; isNext: boolean }): ReactElement {
  const { id, unit, order } = lesson;
  const colors = useColors();
  const access = useProfileStore((profile) => getLessonAccess(profile, id));
  const stars = useProfileStore((profile) => getLessonStars(profile, id));
  const medal = useProfileStore((profile) => TEMPO_LEVELS[getMedalCount(profile, id) - 1]?.medal);
  const { title, bpm, score } = useMemo(() => buildLessonCover(lesson), [lesson]);
  const isUnlocked = access === 'unlocked';
  const preview = (
    <NotationPreview
      score={score}
      barCount={score.bars.length}
      isChart={score.bars[0].written !== undefined}
      hasClef={false}
      hasMeter={score.bars[0].numerator !== 4}
      color={isUnlocked ? '#FFFFFF' : colors.labelMuted}
      style={styles.fill}
    />
  );

  return (
    <Touchable
      aria-label={title + ACCESS_LABEL_SUFFIXES[access]}
      accessibilityHint={medal && `Has the ${medal} medal`}
      onPress={() =>
        access === 'locked' ? presentToast(LOCKED_LESSON_MESSAGE) : router.navigate(`/play/lesson/${id}`)
      }
      style={[styles.card, { backgroundColor: colors.surface, borderColor: isNext ? colors.primary : colors.border }]}
    >
      {isUnlocked ? (
        <LinearGradient
          colors={GRADIENTS[UNIT_GRADIENTS[unit]]}
          start={{ x: 0, y: 0 }}
          end={{ x: 0.7, y: 0.9 }}
          style={styles.artwork}
        >
          {preview}
        </LinearGradient>
      ) : (
        <View style={[styles.artwork, { backgroundColor: colors.surfaceRaised }]}>{preview}</View>
      )}
      <View style={styles.details}>
        <Text variant="label" isMuted numberOfLines={1} maxFontSizeMultiplier={1.1}>
          {`Lesson ${order} · ${bpm} BPM`}
        </Text>
        <Text weight="bold" isMuted={!isUnlocked} numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        <View style={styles.status}>
          {isUnlocked && <Stars count={stars} size={18} />}
          {access === 'locked' && <Badge label="Locked" icon="lock-closed" />}
          {access === 'unitTest' && <Badge label="Test out" icon="play-skip-forward" color={colors.good} />}
          {isNext && <Badge label="Next" icon="play" color={colors.primary} />}
          {medal && <MedalIcon medal={medal} isEarned size={22} />}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  card: { flex: 1, borderWidth: 1, borderRadius: RADIUS.lg, overflow: 'hidden' },
  artwork: { height: 108, padding: SPACING.md },
  details: { flexGrow: 1, gap: 2, padding: SPACING.md },
  title: { flexGrow: 1 },
  status: { minHeight: 28, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
