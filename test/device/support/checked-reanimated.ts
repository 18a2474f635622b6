import { findWorkletFaults } from './find-worklet-faults';

const WORKLET_HOOK_NAMES = ['useAnimatedReaction', 'useAnimatedStyle', 'useDerivedValue', 'useFrameCallback'];

/** Returns Reanimated with hooks that throw on a worklet that the UI runtime could not run. */
export function createCheckedReanimated() {
  const reanimated = jest.requireActual('react-native-reanimated');
  const checkedReanimated = { __esModule: true, ...reanimated };
  for (const hookName of WORKLET_HOOK_NAMES) {
    checkedReanimated[hookName] = (...values) => {
      const faults = values.filter((value) => typeof value === 'function').flatMap(findWorkletFaults);
      if (faults.length > 0) throw new Error(`${hookName}: ${faults.join('; ')}`);
      return reanimated[hookName](...values);
    };
  }
  return checkedReanimated;
}
