import { type ReactElement, useMemo } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useServices } from '@/hooks/use-services';
import { findMatchingAudio } from '@/lib/library/find-matching-audio';
import type { LibraryItem } from '@/lib/library/library-item';
import { TrackList } from '@/player/recording/track-list';
import { importFiles } from '@/stores/library/import-entries';
import { useLibraryItems, useLibraryStore } from '@/stores/library/library-store';

type AudioPickerProps = {
  scoreItem: LibraryItem;
  selectedItem: LibraryItem | null;
  onChoose: (audioItem: LibraryItem) => void;
};

/** Lists the library's audio files, with the one that has the score's name first. */
export function AudioPicker({ scoreItem, selectedItem, onChoose }: AudioPickerProps): ReactElement {
  const { fileStore } = useServices();
  const audioItems = useLibraryItems('backing');
  const isImporting = useLibraryStore((library) => library.isImporting);
  const suggestedItem = useMemo(() => findMatchingAudio(scoreItem, audioItems), [scoreItem, audioItems]);
  const importButton = (
    <Button
      label="Import files"
      icon="add"
      variant={audioItems.length === 0 ? 'primary' : 'secondary'}
      isLoading={isImporting}
      onPress={() => void importFiles(fileStore)}
    />
  );
  if (audioItems.length === 0) {
    return (
      <EmptyState icon="musical-notes" title="No audio files yet" message="Import the song to get started.">
        {importButton}
      </EmptyState>
    );
  }

  const groups = [
    { title: 'Same name as the score', items: suggestedItem ? [suggestedItem] : [] },
    { title: 'Audio files', items: audioItems.filter((item) => item !== suggestedItem) },
  ];
  return (
    <>
      <TrackList groups={groups} selectedId={selectedItem?.id} onChoose={onChoose} />
      {importButton}
    </>
  );
}
