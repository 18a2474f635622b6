import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useWindowLayout } from '@/hooks/use-window-layout';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const ITEM_INSET = 3;

export type ToolbarItem = {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  iconColor?: string;
  /** Makes the item a toggle with the switch role. */
  isSelected?: boolean;
  onPress: () => void;
};

/** Up to six captioned icons in one row, for widths where chips would not fit. */
export function Toolbar({ items }: { items: readonly ToolbarItem[] }): ReactElement {
  return (
    <Card flexDirection="row" gap={ITEM_INSET} padding={ITEM_INSET} borderRadius={RADIUS.lg}>
      {items.map((item, index) => (
        <ToolbarButton key={index} {...item} />
      ))}
    </Card>
  );
}

function ToolbarButton(item: ToolbarItem): ReactElement {
  const { label, icon, iconColor, isSelected, onPress } = item;
  const colors = useColors();
  const { isTablet } = useWindowLayout();
  const color = isSelected ? colors.primary : colors.label;
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'switch'}
      aria-label={item.accessibilityLabel ?? label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.button, isSelected && { borderColor: colors.primary, backgroundColor: colors.primaryTint }]}
    >
      <Icon name={icon} size={19} color={iconColor ?? color} />
      <Text variant="label" color={color} numberOfLines={1} allowFontScaling={isTablet}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: TOUCH_TARGET_SIZE,
    minHeight: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
