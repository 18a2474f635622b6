import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, { type CSSTransitionProperties } from 'react-native-reanimated';

import { PRESS_FEEDBACK } from '@/constants/layout';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
// Unlike an animated style, a transition creates no shared value or worklet for each control.
const TRANSITION: CSSTransitionProperties = {
  transitionProperty: ['opacity', 'transform'],
  transitionDuration: PRESS_FEEDBACK.durationMs,
};

type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPressIn' | 'onPressOut'> & {
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
};

/** The base of every tappable control: a button role and the shared press feedback. */
export function Touchable({ style, disabled, ...props }: TouchableProps): ReactElement {
  const [isPressed, setIsPressed] = useState(false);
  return (
    <AnimatedPressable
      role="button"
      disabled={disabled}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, TRANSITION, disabled ? styles.disabled : isPressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.8, transform: [{ scale: PRESS_FEEDBACK.scale }] },
  disabled: { opacity: 0.45 },
});
