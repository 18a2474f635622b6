import { router } from 'expo-router';
import { type ComponentProps, Fragment, type ReactElement, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Page } from '@/components/ui/page';
import { useActiveKitSetup } from '@/input/kit/active-kit';
import { useLiveVoices } from '@/player/session/use-live-voices';
import type { KitSetup } from '@/stores/kits/known-kits-store';

type KitPageProps = Pick<ComponentProps<typeof Page>, 'title' | 'maxWidth' | 'isScrollable'> & {
  renderContent: (kit: KitSetup) => ReactNode;
};

/** A page that edits the active kit. Losing the kit unmounts the content, which cancels any edit in progress. */
export function KitPage({ renderContent, ...pageProps }: KitPageProps): ReactElement {
  const kit = useActiveKitSetup();
  useLiveVoices();
  return (
    <Page hasBackButton subtitle={kit ? `${kit.name} · ${kit.profile.name} profile` : undefined} {...pageProps}>
      {kit ? (
        <Fragment key={kit.name}>{renderContent(kit)}</Fragment>
      ) : (
        <EmptyState
          icon="flash-off"
          title="Connect your kit to carry on"
          message="Plug it in by USB or connect it by Bluetooth. Each kit keeps its own settings."
        >
          <Button label="Show MIDI inputs" onPress={() => router.dismissTo('/kit')} />
        </EmptyState>
      )}
    </Page>
  );
}
