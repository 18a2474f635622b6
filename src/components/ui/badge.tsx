import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTintColor, type HexColor } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Text } from './text';

type BadgeProps = { label: string; icon?: IconName; color?: HexColor };

/** A small, non-interactive status label. */
export function Badge({ label, icon, color }: BadgeProps): ReactElement {
  const colors = useColors();
  const textColor = color ?? colors.labelMuted;
  const backgroundColor = getTintColor(textColor, colors.themeName);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={textColor} />}
      <Text variant="label" color={textColor} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
