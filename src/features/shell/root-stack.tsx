import { DarkTheme, DefaultTheme, Stack, ThemeProvider as NavigationThemeProvider } from 'expo-router';
import type { ReactElement } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { allowBackNavigation } from '@/components/ui/navigate-back';
import { useColors } from '@/hooks/use-colors';

/** Routes in this directory are players. */
const PLAYER_ROUTE_PREFIX = 'play/';

export function RootStack(): ReactElement {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const baseTheme = colors.themeName === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}>
      <Stack
        // Only a screen that stays in the stack reports a blur, so a new screen has opened above it.
        screenListeners={{ blur: allowBackNavigation }}
        screenOptions={({ route }) => {
          const isPlayer = route.name.startsWith(PLAYER_ROUTE_PREFIX);
          const slide = isPlayer ? 'slide_from_bottom' : 'slide_from_right';
          return {
            headerShown: false,
            animation: isMotionReduced ? 'fade' : slide,
            animationDuration: 300,
            // Drumming on the pads would trigger swipe-to-dismiss.
            gestureEnabled: !isPlayer,
            // From iOS 26 the default back swipe starts anywhere on the screen, where it competes with sliders.
            fullScreenGestureEnabled: false,
          };
        }}
      />
    </NavigationThemeProvider>
  );
}
