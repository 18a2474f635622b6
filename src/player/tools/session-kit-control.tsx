import type { ReactElement } from 'react';

import { KitControl } from './kit-control';
import type { PracticeSession } from '../session/practice-session';
import { useSessionState } from '../session/use-practice-session';

type SessionKitControlProps = {
  session: PracticeSession;
  /** Replaces `session.startPlayback()`. */
  onPlay?: () => void;
  /** Replaces `session.restartPlayback()`. */
  onRestart?: () => void;
};

/** Offers Start while `session` is ready, and Resume and Restart while it is paused, except behind `KitDisconnectSheet`. */
export function SessionKitControl({ session, onPlay, onRestart }: SessionKitControlProps): ReactElement | null {
  const status = useSessionState(session, (state) => (state.isKitLost ? null : state.status));
  const startPlayback = onPlay ?? (() => void session.startPlayback());
  const restartPlayback = onRestart ?? (() => void session.restartPlayback());
  if (status === 'ready')
    return <KitControl actions={[{ label: 'Start', gesture: 'continue', onPress: startPlayback }]} />;
  if (status !== 'paused') return null;
  return (
    <KitControl
      actions={[
        { label: 'Restart', gesture: 'retry', onPress: restartPlayback },
        { label: 'Resume', gesture: 'continue', onPress: startPlayback },
      ]}
    />
  );
}
