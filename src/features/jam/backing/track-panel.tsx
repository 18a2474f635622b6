import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { useServices } from '@/hooks/use-services';
import type { LibraryItem } from '@/lib/library/library-item';
import { useIsLibraryLoading } from '@/stores/library/library-store';
import { refreshLibrary } from '@/stores/library/refresh-library';

import { TrackControls } from './track-controls';
import { useTrackPlayer } from './use-track-player';

type TrackPanelProps = {
  /** Null when the chosen track is not in the library. */
  item: LibraryItem | null;
  onChangeTrack: () => void;
};

export function TrackPanel({ item, onChangeTrack }: TrackPanelProps): ReactElement {
  const { fileStore } = useServices();
  const isLibraryLoading = useIsLibraryLoading();
  if (item) return <AvailableTrack item={item} onChangeTrack={onChangeTrack} />;
  if (isLibraryLoading) return <Notice icon="search" message="Looking for your backing track…" />;
  return (
    <TrackError
      message="Your backing track is no longer in the app folder."
      onRetry={() => void refreshLibrary(fileStore)}
      onChangeTrack={onChangeTrack}
    />
  );
}

function AvailableTrack({ item, onChangeTrack }: TrackPanelProps & { item: LibraryItem }): ReactElement {
  const player = useTrackPlayer(item);
  const errorMessage = useStore(player.store, (state) => state.errorMessage);
  if (errorMessage === null) return <TrackControls player={player} title={item.title} />;
  return <TrackError message={errorMessage} onRetry={() => void player.loadBuffers()} onChangeTrack={onChangeTrack} />;
}

type TrackErrorProps = { message: string; onRetry: () => void; onChangeTrack: () => void };

function TrackError({ message, onRetry, onChangeTrack }: TrackErrorProps): ReactElement {
  return (
    <Notice tone="error" message={message}>
      <IconButton icon="refresh" label="Retry" onPress={onRetry} />
      <IconButton icon="folder-open-outline" label="Choose another track" onPress={onChangeTrack} />
    </Notice>
  );
}
