import { XStack, type XStackProps } from '@tamagui/stacks';
import { BlurView } from 'expo-blur';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, FROSTED_SURFACE_OPACITY } from '@/constants/colors';
import { useColors } from '@/hooks/use-colors';

type FrostedPanelProps = Omit<XStackProps, 'borderRadius'> & {
  borderRadius: number;
  /** The `BlurTargetView` behind the panel. Without one, Android shows the tint and no blur. */
  blurTarget?: RefObject<View | null>;
};

/** A floating, translucent row: the tab capsule, the resume bar and each player's controls. */
export function FrostedPanel({ borderRadius, blurTarget, children, ...props }: FrostedPanelProps): ReactElement {
  const colors = useColors();
  const isDark = colors.themeName === 'dark';
  return (
    <XStack
      alignItems="center"
      borderRadius={borderRadius}
      borderWidth={1}
      borderColor={colors.border}
      boxShadow={`0 8px 24px rgba(0, 0, 0, ${isDark ? 0.35 : 0.12})`}
      {...props}
    >
      <View style={[StyleSheet.absoluteFill, { borderRadius, overflow: 'hidden', pointerEvents: 'none' }]}>
        <BlurView
          intensity={50}
          tint={isDark ? 'dark' : 'light'}
          blurTarget={blurTarget}
          blurMethod={blurTarget ? 'dimezisBlurViewSdk31Plus' : 'none'}
          style={[StyleSheet.absoluteFill, { borderRadius }]}
        />
        <View
          style={[StyleSheet.absoluteFill, { backgroundColor: applyOpacity(colors.surface, FROSTED_SURFACE_OPACITY) }]}
        />
      </View>
      {children}
    </XStack>
  );
}
