import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Sheet } from '@/components/ui/sheet';
import { useActiveKitStore } from '@/input/active-kit-store';

import type { PracticeSession } from './session/practice-session';
import { useSessionState } from './session/use-practice-session';
import { KitControl } from './tools/kit-control';

export const KIT_DISCONNECT_MESSAGE = 'Kit disconnected — reconnect or continue with touch pads.';

type KitDisconnectSheetProps = {
  session: PracticeSession;
  /** Replaces `session.startPlayback()`. */
  onResume?: () => void;
};

/** Opens while `isKitLost` is set. The player must keep its other sheets closed meanwhile. */
export function KitDisconnectSheet({ session, onResume }: KitDisconnectSheetProps): ReactElement {
  const isKitLost = useSessionState(session, (state) => state.isKitLost);
  const { kitName, lossStatus } = useActiveKitStore();
  const resumePlayback = onResume ?? (() => void session.startPlayback());

  function resumeWithTouchPads(): void {
    useActiveKitStore.setState({ lossStatus: 'touch' });
    resumePlayback();
  }

  return (
    <Sheet
      isOpen={isKitLost}
      onClose={() => session.dismissKitLoss()}
      title="Paused"
      isTitleHidden
      ignoresBackdropPress
      maxWidth={480}
    >
      {lossStatus !== null ? (
        <EmptyState isError icon="flash-off" title="Paused" message={KIT_DISCONNECT_MESSAGE}>
          <Button label="Continue with touch pads" icon="hand-left" onPress={resumeWithTouchPads} />
          {kitName !== null && (
            <Button label={`Continue with ${kitName}`} variant="secondary" onPress={resumePlayback} />
          )}
        </EmptyState>
      ) : (
        <>
          <EmptyState icon="flash" title="Ready when you are" message={`Kit connected: ${kitName}`}>
            <Button label="Resume" icon="play" onPress={resumePlayback} />
          </EmptyState>
          <KitControl actions={[{ label: 'Resume', gesture: 'continue', onPress: resumePlayback }]} />
        </>
      )}
    </Sheet>
  );
}
