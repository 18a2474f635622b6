import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import type { Plan } from '@/lib/plan/plan';

/** One decorative segment per step, as long as its minutes. The text beside it gives the same figures. */
export function PlanProgress({ plan, currentIndex }: { plan: Plan; currentIndex: number }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.row}>
      {plan.steps.map(({ assignment, status }, index) => {
        const isHighlighted = status === 'done' || index === currentIndex;
        const highlightColor = status === 'done' ? colors.perfect : colors.primary;
        const style = isHighlighted
          ? { backgroundColor: highlightColor }
          : { backgroundColor: colors.labelMuted, opacity: 0.3 };
        return <View key={index} style={[styles.segment, style, { flex: assignment.minutes }]} />;
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: SPACING.xs },
  segment: { height: 5, borderRadius: RADIUS.pill },
});
