import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/text';
import { RADIUS, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

/** Shows the count-in beat in a row of controls, where it covers no note. */
export function CountInBeat({ session }: { session: PracticeSession }): ReactElement | null {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const beat = useSessionState(session, (state) => state.countInBeat);
  if (beat === 0) return null;
  return (
    <View
      accessible
      role="timer"
      aria-label={`Count-in ${beat}`}
      style={[styles.pill, { backgroundColor: colors.primary }]}
    >
      <Text variant={isTablet ? 'page' : 'header'} isNumeric color={colors.onPrimary} allowFontScaling={false}>
        {beat}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    width: 2 * TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
