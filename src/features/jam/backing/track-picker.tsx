import { XStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import type { LibraryItem } from '@/lib/library/library-item';
import { TrackList } from '@/player/recording/track-list';
import { refreshAndAnnounce } from '@/stores/library/announce-refresh';
import { importFiles, importStarterSongs } from '@/stores/library/import-entries';
import { useIsLibraryLoading, useLibraryItems, useLibraryStore } from '@/stores/library/library-store';
import { STARTER_FILES } from '@/stores/library/starter-files';

type TrackPickerProps = { selectedId: string | undefined; onChoose: (itemId: string) => void };

function hasAccompaniment({ stems, parseError }: LibraryItem): boolean {
  return !parseError && stems.some((stemName) => stemName !== 'drums');
}

export function TrackPicker({ selectedId, onChoose }: TrackPickerProps): ReactElement {
  const { fileStore } = useServices();
  const audioFiles = useLibraryItems('backing');
  const songs = useLibraryItems('chart').filter(hasAccompaniment);
  const trackCount = audioFiles.length + songs.length;
  const hasStarterSongs = songs.some((song) => STARTER_FILES.some(({ path }) => path === song.path));
  const isLibraryLoading = useIsLibraryLoading();
  const isImporting = useLibraryStore((library) => library.isImporting);
  const buttons = (
    <>
      {!hasStarterSongs && (
        <Button
          label="Add starter songs"
          icon="sparkles"
          variant="secondary"
          isDisabled={isImporting}
          onPress={() => void importStarterSongs(fileStore)}
        />
      )}
      <Button label="Import files" icon="add" isLoading={isImporting} onPress={() => void importFiles(fileStore)} />
      <Button
        label="Refresh"
        icon="refresh"
        variant="secondary"
        isLoading={isLibraryLoading}
        onPress={() => void refreshAndAnnounce(fileStore)}
      />
    </>
  );
  if (trackCount === 0) {
    return (
      <EmptyState
        icon="musical-notes"
        title="No backing tracks yet"
        message="Play along to the starter songs without their drums, or import your own MP3, WAV, Ogg or Opus files."
      >
        {buttons}
      </EmptyState>
    );
  }

  const groups = [
    { title: 'Audio files', items: audioFiles },
    { title: 'Songs', items: songs },
  ];
  return (
    <>
      <TrackList groups={groups} selectedId={selectedId} onChoose={({ id }) => onChoose(id)} />
      <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.md}>
        {buttons}
      </XStack>
    </>
  );
}
