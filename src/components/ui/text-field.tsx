import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-colors';

import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

type TextFieldProps = Omit<TextInputProps, 'style'> & {
  /** The accessible name and the default placeholder. */
  label: string;
  icon: IconName;
  value: string;
  onChangeText: (text: string) => void;
  errorMessage?: string;
};

export function TextField({ label, icon, errorMessage, ...inputProps }: TextFieldProps): ReactElement {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const restingBorderColor = isFocused ? colors.primary : colors.border;
  return (
    <YStack gap={SPACING.xs}>
      <XStack
        height={TOUCH_TARGET_SIZE}
        alignItems="center"
        gap={SPACING.sm}
        paddingLeft={SPACING.lg}
        borderRadius={RADIUS.pill}
        borderWidth={1}
        borderColor={errorMessage ? colors.miss : restingBorderColor}
        backgroundColor={colors.surface}
      >
        <Icon name={icon} size={18} color={colors.labelMuted} />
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
          style={[styles.input, { color: colors.label }]}
          {...inputProps}
        />
        {inputProps.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear text"
            variant="plain"
            onPress={() => inputProps.onChangeText('')}
          />
        )}
      </XStack>
      {errorMessage ? (
        <Text role="alert" variant="caption" color={colors.miss} style={styles.error}>
          {errorMessage}
        </Text>
      ) : null}
    </YStack>
  );
}

const styles = StyleSheet.create({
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
  error: { paddingHorizontal: SPACING.lg },
});
