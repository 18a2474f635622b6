import { createContext, type PropsWithChildren, type ReactElement, use, useEffect, useMemo, useState } from 'react';

import { NotationFontLoader, type NotationFonts } from './notation-font-loader';

/** Home needs neither Skia nor these fonts, so they load once it is on screen, usually before the first tap. */
const PRELOAD_DELAY_MS = 500;

type NotationFontsState = { fonts: NotationFonts | null; requestFonts?: () => void };

const NotationFontsContext = createContext<NotationFontsState>({ fonts: null });

/** Loads the notation fonts once for the app, because `useFont` reads and parses the file for each caller. */
export function NotationFontsProvider({ children }: PropsWithChildren): ReactElement {
  const [isRequested, setIsRequested] = useState(false);
  const [fonts, setFonts] = useState<NotationFonts | null>(null);
  const state = useMemo(() => ({ fonts, requestFonts: () => setIsRequested(true) }), [fonts]);
  useEffect(() => {
    const timeout = setTimeout(() => setIsRequested(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  return (
    <NotationFontsContext value={state}>
      {children}
      {isRequested && <NotationFontLoader onLoad={setFonts} />}
    </NotationFontsContext>
  );
}

/** Returns null until both fonts have loaded. */
export function useNotationFonts(): NotationFonts | null {
  const { fonts, requestFonts } = use(NotationFontsContext);
  useEffect(() => {
    if (!fonts) requestFonts?.();
  }, [fonts, requestFonts]);
  return fonts;
}
