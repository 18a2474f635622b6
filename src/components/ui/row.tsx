import { YStack } from '@tamagui/stacks';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { Switch } from './switch';
import { Text } from './text';
import { Touchable } from './touchable';

type RowProps = {
  title: string;
  subtitle?: string;
  icon?: IconName;
  /** Replaces `icon`. */
  leading?: ReactNode;
  /** Muted text before the chevron. */
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Replaces `title` for screen readers when several rows share it. */
  accessibilityLabel?: string;
  /** Makes the row one choice of a group, with a check mark instead of a chevron. */
  isSelected?: boolean;
};

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, icon, leading, value, trailing, onPress, isSelected } = props;
  const colors = useColors();
  const isChoice = isSelected !== undefined;
  const content = (
    <>
      {leading ??
        (icon && (
          <View style={[styles.iconTile, { backgroundColor: colors.primaryTint }]}>
            <Icon name={icon} size={18} color={colors.primary} />
          </View>
        ))}
      <YStack flex={1} paddingVertical={SPACING.xs}>
        <Text weight="semibold">{title}</Text>
        {subtitle ? (
          <Text variant="caption" isMuted>
            {subtitle}
          </Text>
        ) : null}
      </YStack>
      {value ? (
        <Text isMuted isNumeric numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <Icon name="checkmark-circle" size={22} color={colors.primary} />}
      {onPress && !trailing && !isChoice && <Icon name="chevron-forward" size={18} color={colors.labelMuted} />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      role={isChoice ? 'radio' : 'button'}
      aria-label={props.accessibilityLabel ?? title}
      aria-checked={isSelected}
      accessibilityHint={[subtitle, value].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

type SwitchRowProps = Pick<RowProps, 'title' | 'subtitle' | 'icon'> & {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
};

export function SwitchRow({ value, onChange, isDisabled, ...rowProps }: SwitchRowProps): ReactElement {
  const control = <Switch label={rowProps.title} value={value} onChange={onChange} isDisabled={isDisabled} />;
  return <Row {...rowProps} trailing={control} />;
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 6,
  },
  iconTile: { width: 32, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  value: { maxWidth: '45%' },
});
