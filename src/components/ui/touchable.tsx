import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { PRESS_FEEDBACK } from '@/constants/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const TIMING = { duration: PRESS_FEEDBACK.durationMs };
const DISABLED_OPACITY = 0.45;
const PRESSED_OPACITY = 0.8;

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every tappable control: a button role and the shared press feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => ({
    opacity: disabled ? DISABLED_OPACITY : 1 - (1 - PRESSED_OPACITY) * pressProgress.get(),
    transform: [{ scale: 1 - (1 - PRESS_FEEDBACK.scale) * pressProgress.get() }],
  }));
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => pressProgress.set(withTiming(1, TIMING))}
      onPressOut={() => pressProgress.set(withTiming(0, TIMING))}
      style={[style, feedbackStyle]}
      {...props}
    />
  );
}
