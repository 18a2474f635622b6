import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { type SkFont, useFont } from '@shopify/react-native-skia';
import bravura from '@vexflow-fonts/bravura/bravura.otf';
import { createContext, type PropsWithChildren, type ReactElement, use, useMemo } from 'react';

import { MUSIC_FONT_SIZE, TEXT_FONT_SIZE } from './font-sizes';

export type NotationFonts = { music: SkFont; text: SkFont };

const NotationFontsContext = createContext<NotationFonts | null>(null);

/** Loads the notation fonts once for the app, because `useFont` reads and parses the file for each caller. */
export function NotationFontsProvider({ children }: PropsWithChildren): ReactElement {
  const music = useFont(bravura, MUSIC_FONT_SIZE);
  const text = useFont(interBold, TEXT_FONT_SIZE);
  const fonts = useMemo(() => music && text && { music, text }, [music, text]);
  return <NotationFontsContext value={fonts}>{children}</NotationFontsContext>;
}

/** Returns null until both fonts have loaded. */
export function useNotationFonts(): NotationFonts | null {
  return use(NotationFontsContext);
}
