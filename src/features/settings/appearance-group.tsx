import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { playSelectionHaptic } from '@/components/ui/haptics';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Touchable } from '@/components/ui/touchable';
import { ACCENT_COLORS, ACCENT_NAMES, type AccentName, type ThemeName } from '@/constants/colors';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { updateSettings, useSettingsStore } from '@/stores/settings-store';

const THEME_OPTIONS: SegmentOption<ThemeName>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'paper', label: 'Paper' },
];

const ACCENT_LABELS: Record<AccentName, string> = {
  blue: 'Blue',
  violet: 'Violet',
  pink: 'Pink',
  orange: 'Orange',
  green: 'Green',
  teal: 'Teal',
};

export function AppearanceGroup(): ReactElement {
  const theme = useSettingsStore((settings) => settings.theme);
  const accent = useSettingsStore((settings) => settings.accent);
  const themeControl = (
    <SegmentedControl
      label="Theme"
      options={THEME_OPTIONS}
      value={theme}
      onChange={(value) => updateSettings({ theme: value })}
    />
  );
  return (
    <RowGroup title="Appearance">
      <Row title="Theme" icon="contrast" trailing={themeControl} />
      <View>
        <Row title="Accent colour" icon="color-palette" value={ACCENT_LABELS[accent]} />
        <XStack
          role="radiogroup"
          aria-label="Accent colour"
          flexWrap="wrap"
          justifyContent="space-between"
          padding={SPACING.md}
          paddingTop={0}
        >
          {ACCENT_NAMES.map((name) => (
            <AccentSwatch key={name} name={name} isSelected={name === accent} />
          ))}
        </XStack>
      </View>
    </RowGroup>
  );
}

function AccentSwatch({ name, isSelected }: { name: AccentName; isSelected: boolean }): ReactElement {
  const colors = useColors();
  const color = ACCENT_COLORS[name][colors.themeName];
  return (
    <Touchable
      role="radio"
      aria-label={ACCENT_LABELS[name]}
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        updateSettings({ accent: name });
      }}
      style={[styles.ring, { borderColor: isSelected ? color : 'transparent' }]}
    >
      <View style={[styles.swatch, { backgroundColor: color }]}>
        {isSelected && <Icon name="checkmark" color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 3, borderWidth: 2, borderRadius: RADIUS.pill },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
