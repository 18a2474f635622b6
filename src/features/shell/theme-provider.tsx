import { TamaguiProvider } from '@tamagui/core';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect, useMemo } from 'react';

import { createThemeColors } from '@/constants/colors';
import { tamaguiConfig } from '@/constants/tamagui-config';
import { ColorsContext } from '@/hooks/use-colors';
import { useSettingsStore } from '@/stores/settings-store';

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useSettingsStore((settings) => settings.theme);
  const accent = useSettingsStore((settings) => settings.accent);
  const colors = useMemo(() => createThemeColors(theme, accent), [theme, accent]);

  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={theme === 'dark' ? 'dark' : 'light'}>
      <ColorsContext value={colors}>{children}</ColorsContext>
      <StatusBar style={theme === 'dark' ? 'light' : 'dark'} />
    </TamaguiProvider>
  );
}
