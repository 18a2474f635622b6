import type { ViewProps } from 'react-native';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Returns the props that let a screen reader step a view's value up or down. */
export function getAdjustableProps(onAdjust: (direction: 1 | -1) => void): ViewProps {
  return {
    accessible: true,
    // iOS derives no adjustable trait from `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: ADJUST_ACTIONS,
    onAccessibilityAction: ({ nativeEvent }) => onAdjust(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
