import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

/** A compact card that fills its grid cell. It takes `style`, because a list would resolve style props in every cell. */
export function GridCard({ style, ...props }: ViewProps): ReactElement {
  const colors = useColors();
  return (
    <View style={[styles.card, { borderColor: colors.border, backgroundColor: colors.surface }, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: SPACING.md, borderRadius: RADIUS.lg, borderWidth: 1, overflow: 'hidden' },
});
