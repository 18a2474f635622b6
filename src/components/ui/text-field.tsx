import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  /** The accessible name and the default placeholder. */
  label: string;
  /** Shows `label` above the field, where it stays once there is text. */
  isLabelVisible?: boolean;
  icon: IconName;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
};

/** Shows three lines of a `multiline` field. */
const MULTILINE_HEIGHT = 84;

export function TextField(props: TextFieldProps): ReactElement {
  const { label, isLabelVisible, icon, errorMessage, onChangeText, ...inputProps } = props;
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;
  const frameStyle = {
    height: inputProps.multiline ? MULTILINE_HEIGHT : TOUCH_TARGET_SIZE,
    borderColor: errorMessage ? colors.miss : restingBorderColor,
    backgroundColor: colors.surface,
  };
  return (
    <View style={styles.container}>
      {isLabelVisible && (
        <Text aria-hidden variant="caption" weight="semibold" isMuted style={styles.caption}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, frameStyle]}>
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={colors.labelMuted} />
        </View>
        <TextInput
          aria-label={label}
          placeholder={label}
          placeholderTextColor={colors.labelMuted}
          selectionColor={colors.primary}
          keyboardAppearance={colors.themeName === 'dark' ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          autoCapitalize="none"
          autoCorrect={false}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.label }]}
          onChangeText={onChangeText}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton icon="close-circle" label="Clear text" variant="plain" onPress={() => onChangeText('')} />
        )}
      </View>
      {errorMessage ? (
        <Text role="alert" variant="caption" color={colors.miss} style={styles.caption}>
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: SPACING.sm,
    paddingLeft: SPACING.lg,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
  },
  icon: { height: TOUCH_TARGET_SIZE - 2, justifyContent: 'center' },
  input: {
    flex: 1,
    minWidth: 0,
    height: '100%',
    padding: 0,
    fontFamily: FONT_FAMILIES.medium,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { paddingVertical: SPACING.md, textAlignVertical: 'top' },
  caption: { paddingHorizontal: SPACING.lg },
});
