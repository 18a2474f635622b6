import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { applyOpacity } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

/** The tinted card behind a state that replaces the list. */
export function StatePanel({ children }: { children: ReactNode }): ReactElement {
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  return (
    <Card position="relative" paddingHorizontal={0} paddingVertical={isTablet ? SPACING.xxl : SPACING.xs}>
      <LinearGradient colors={[colors.primaryTint, applyOpacity(colors.primary, 0)]} style={StyleSheet.absoluteFill} />
      <View>{children}</View>
    </Card>
  );
}
