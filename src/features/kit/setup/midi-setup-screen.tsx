import { type ReactElement, useEffect } from 'react';

import { Page } from '@/components/ui/page';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useActiveKitSetup } from '@/input/kit/active-kit';
import { useLiveVoices } from '@/player/session/use-live-voices';
import { updateSettings } from '@/stores/settings-store';

import { Columns } from '../columns';
import { UnmappedNoteNotice } from '../mapping/unmapped-note-notice';
import { MidiMonitor, useRecentNotes } from '../midi-monitor';
import { InputList } from './input-list';
import { KitStatusCard } from './kit-status-card';
import { KnownKitList } from './known-kit-list';
import { SetupRows } from './setup-rows';

export function MidiSetupScreen(): ReactElement {
  const { width, height, isWide } = useWindowLayout();
  const kit = useActiveKitSetup();
  const notes = useRecentNotes();
  useLiveVoices();

  // Home's setup card leads here, so it is redundant once this screen has shown a kit.
  const isKitConnected = kit !== null;
  useEffect(() => {
    if (isKitConnected) updateSettings({ setupDismissed: true });
  }, [isKitConnected]);

  const isPortrait = height > width;
  const statusCard = <KitStatusCard kit={kit} />;
  const monitor = kit && <MidiMonitor notes={notes} rowCount={isWide && isPortrait ? 9 : 6} />;
  return (
    <Page hasBackButton title="MIDI Setup">
      {kit && <UnmappedNoteNotice kit={kit} />}
      {isPortrait && statusCard}
      <Columns
        left={
          <>
            {isPortrait ? <InputList /> : statusCard}
            {isWide && monitor}
            {isWide && <KnownKitList />}
          </>
        }
        right={
          <>
            {!isPortrait && <InputList />}
            <SetupRows kit={kit} />
            {!isWide && monitor}
            {!isWide && <KnownKitList />}
          </>
        }
      />
    </Page>
  );
}
