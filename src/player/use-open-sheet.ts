import { useEffect, useState } from 'react';

import type { PracticeSession } from './session/practice-session';

/**
 * Holds the name of a player's open sheet. Opening one pauses `session`, because it covers the pads and the music.
 * It closes when the session opens the results or the kit disconnect sheet, because iOS presents one modal at a time.
 */
export function useOpenSheet<Name extends string>(
  session: PracticeSession,
): [Name | null, (name: Name | null) => void] {
  const [name, setName] = useState<Name | null>(null);
  useEffect(
    () =>
      session.store.subscribe(({ result, isKitLost }) => {
        if (result || isKitLost) setName(null);
      }),
    [session],
  );

  function setOpenSheet(nextName: Name | null): void {
    if (nextName !== null) session.pausePlayback();
    setName(nextName);
  }

  return [name, setOpenSheet];
}
