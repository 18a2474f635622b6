import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useHasLargeText } from '@/hooks/use-has-large-text';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  /** A small line above `label`. */
  caption?: string;
  onPress: () => void;
  icon?: IconName;
  iconColor?: string;
  trailingIcon?: IconName;
  /** Makes the chip a toggle with the switch role. */
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shows only the icon; `label` stays the accessible name. */
  isIconOnly?: boolean;
  accessibilityLabel?: string;
};

export function Chip(props: ChipProps): ReactElement {
  const { label, caption, onPress, icon, iconColor, trailingIcon, isSelected, isDisabled, isIconOnly } = props;
  const colors = useColors();
  const paddingHorizontal = useHasLargeText() ? SPACING.sm : SPACING.lg;
  const color = isSelected ? colors.primary : colors.label;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={props.accessibilityLabel ?? label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.chip,
        !isIconOnly && { flexShrink: 1, paddingHorizontal },
        { backgroundColor: colors.surface, borderColor: isSelected ? colors.primary : colors.border },
      ]}
    >
      {isSelected && <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.primaryTint }]} />}
      {icon && <Icon name={icon} size={isIconOnly ? 20 : 17} color={iconColor ?? color} />}
      {!isIconOnly && (
        <View style={styles.label}>
          {caption && (
            <Text variant="label" weight="medium" isMuted numberOfLines={1} maxFontSizeMultiplier={1}>
              {caption}
            </Text>
          )}
          <Text variant={caption ? 'caption' : 'body'} weight="semibold" color={color} numberOfLines={1}>
            {label}
          </Text>
        </View>
      )}
      {trailingIcon && <Icon name={trailingIcon} size={17} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    height: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    overflow: 'hidden',
  },
  label: { flexShrink: 1 },
});
