import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { isRunningStatus } from '@/lib/engine/engine-types';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';

type PlayButtonProps = {
  session: PracticeSession;
  /** Replaces `session.startPlayback()`. */
  onPlay?: () => void;
  size?: number;
};

export function PlayButton({ session, onPlay, size = 56 }: PlayButtonProps): ReactElement {
  const isRunning = useSessionState(session, (state) => state.isStarting || isRunningStatus(state.status));
  const startPlayback = onPlay ?? (() => void session.startPlayback());
  return (
    <IconButton
      variant="primary"
      size={size}
      icon={isRunning ? 'pause' : 'play'}
      label={isRunning ? 'Pause' : 'Play'}
      onPress={isRunning ? () => session.pausePlayback() : startPlayback}
    />
  );
}
