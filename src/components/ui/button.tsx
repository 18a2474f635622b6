import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { getTintColor } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  variant?: 'primary' | 'secondary' | 'destructive';
  /** Replaces `label` for screen readers when several buttons share it. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button(props: ButtonProps): ReactElement {
  const { label, onPress, icon, variant = 'primary', accessibilityLabel, isDisabled, isLoading, style } = props;
  const colors = useColors();
  const paddingHorizontal = useHasLargeText() ? SPACING.md : 20;
  const { backgroundColor, color } = {
    primary: { backgroundColor: colors.primary, color: colors.onPrimary },
    secondary: { backgroundColor: colors.surfaceRaised, color: colors.label },
    destructive: { backgroundColor: getTintColor(colors.miss, colors.themeName), color: colors.miss },
  }[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor, paddingHorizontal }, style]}
    >
      {isLoading ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text weight="bold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
