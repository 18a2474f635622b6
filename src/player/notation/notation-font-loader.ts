import interBold from '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf';
import { type SkFont, useFont } from '@shopify/react-native-skia';
import bravura from '@vexflow-fonts/bravura/bravura.otf';
import { useEffect } from 'react';

import { MUSIC_FONT_SIZE, TEXT_FONT_SIZE } from './font-sizes';

export type NotationFonts = { music: SkFont; text: SkFont };

/** Reads and parses both fonts when it mounts. */
export function NotationFontLoader({ onLoad }: { onLoad: (fonts: NotationFonts) => void }): null {
  const music = useFont(bravura, MUSIC_FONT_SIZE);
  const text = useFont(interBold, TEXT_FONT_SIZE);
  useEffect(() => {
    if (music && text) onLoad({ music, text });
  }, [music, text, onLoad]);
  return null;
}
