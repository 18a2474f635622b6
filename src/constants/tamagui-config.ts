import { defaultConfig } from '@tamagui/config/v5';
import { createTamagui } from 'tamagui';

export const tamaguiConfig = createTamagui({
  ...defaultConfig,
  // Colours come from `useColors`, so Tamagui needs only its two base themes.
  themes: { light: defaultConfig.themes.light, dark: defaultConfig.themes.dark },
  settings: {
    ...defaultConfig.settings,
    onlyAllowShorthands: false,
    allowedStyleValues: false,
    fastSchemeChange: false,
    defaultPosition: 'relative',
  },
});

type StickworkTamaguiConfig = typeof tamaguiConfig;

declare module 'tamagui' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types by interface merging.
  interface TamaguiCustomConfig extends StickworkTamaguiConfig {}
}
