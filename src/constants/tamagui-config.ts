import { createTamagui } from '@tamagui/core';

/** Tamagui provides layout only: colours come from `useColors` and sizes from `layout.ts`, so it has no tokens. */
export const tamaguiConfig = createTamagui({
  themes: { light: {}, dark: {} },
  settings: { styleCompat: 'web', defaultPosition: 'relative' },
});

type StickworkTamaguiConfig = typeof tamaguiConfig;

declare module '@tamagui/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Tamagui reads its types by interface merging.
  interface TamaguiCustomConfig extends StickworkTamaguiConfig {}
}
