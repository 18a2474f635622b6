import { type ReactElement, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Feedback } from '@/lib/engine/playback';

import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** Reduced motion would skip to the end of this timing, where the text is transparent. */
const FLASH_TIMING = { duration: 750, easing: Easing.linear, reduceMotion: ReduceMotion.Never };

const GRADE_LABELS: Record<Feedback['grade'], string> = {
  perfect: 'Perfect',
  good: 'Good',
  miss: 'Miss',
  wrongLane: 'Wrong pad',
};

function getDetail({ grade, errorMs, noteIndices }: Feedback): string {
  if (grade === 'good' && errorMs !== null) return errorMs < 0 ? 'Early' : 'Late';
  return grade === 'miss' && noteIndices.length === 0 ? 'Extra hit' : '';
}

type GradeFlashProps = { session: PracticeSession; style?: StyleProp<ViewStyle> };

/** Shows the latest grade, then fades. Touches pass through. */
export function GradeFlash({ session, style }: GradeFlashProps): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const initialScale = useReducedMotion() ? 1 : 1.2;
  const feedback = useSessionState(session, (state) => state.feedback);
  const progress = useSharedValue(1);
  useEffect(() => {
    if (!feedback) return;
    progress.set(0);
    progress.set(withTiming(1, FLASH_TIMING));
  }, [feedback, progress]);
  const flashStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.65, 1], [1, 1, 0]),
    transform: [{ scale: interpolate(progress.get(), [0, 0.12, 1], [initialScale, 1, 1]) }],
  }));

  return (
    <Animated.View style={[styles.flash, { height: isTablet ? 52 : 42 }, style, flashStyle]}>
      {feedback && (
        <>
          <Text
            variant={isTablet ? 'header' : 'section'}
            weight="heavy"
            allowFontScaling={false}
            color={colors[feedback.grade === 'wrongLane' ? 'miss' : feedback.grade]}
          >
            {GRADE_LABELS[feedback.grade]}
          </Text>
          <Text variant={isTablet ? 'body' : 'caption'} weight="bold" allowFontScaling={false}>
            {getDetail(feedback)}
          </Text>
        </>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ flash: { alignItems: 'center', pointerEvents: 'none' } });
