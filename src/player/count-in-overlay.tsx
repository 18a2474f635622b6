import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Text } from '@/components/ui/text';
import { useColors } from '@/hooks/use-colors';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

/** Shows the count-in beat in the centre of its parent. Touches pass through. */
export function CountInOverlay({ session }: { session: PracticeSession }): ReactElement | null {
  const colors = useColors();
  const beat = useSessionState(session, (state) => state.countInBeat);
  if (beat === 0) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <View
        accessible
        role="timer"
        aria-label={`Count-in ${beat}`}
        style={[styles.disc, { backgroundColor: colors.primary }]}
      >
        <Animated.View key={beat} entering={ZoomIn.duration(90)}>
          <Text variant="display" isNumeric color={colors.onPrimary}>
            {beat}
          </Text>
        </Animated.View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  disc: {
    width: 88,
    height: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 44,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.4)',
  },
});
