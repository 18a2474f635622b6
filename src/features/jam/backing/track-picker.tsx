import { XStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { SPACING } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import { formatCount } from '@/lib/format-text';
import { refreshAndAnnounce } from '@/stores/library/announce-refresh';
import { importFiles } from '@/stores/library/import-entries';
import { useIsLibraryLoading, useLibraryItems, useLibraryStore } from '@/stores/library/library-store';

/** The sheet's list is not virtualised, so search reaches the rest of a large library. */
const MAX_ROW_COUNT = 40;
const MIN_SEARCHABLE_COUNT = 7;

type TrackPickerProps = { selectedId: string | undefined; onChoose: (itemId: string) => void };

export function TrackPicker({ selectedId, onChoose }: TrackPickerProps): ReactElement {
  const { fileStore } = useServices();
  const tracks = useLibraryItems('backing');
  const isLibraryLoading = useIsLibraryLoading();
  const isImporting = useLibraryStore((library) => library.isImporting);
  const [query, setQuery] = useState('');
  const buttons = (
    <>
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
  if (tracks.length === 0) {
    return (
      <EmptyState
        icon="musical-notes"
        title="No backing tracks yet"
        message="Import MP3, WAV, Ogg or Opus files, or copy them into the app folder and tap Refresh."
      >
        {buttons}
      </EmptyState>
    );
  }

  const searchText = query.trim().toLowerCase();
  const matches = tracks.filter(({ title, path }) => `${title} ${path}`.toLowerCase().includes(searchText));
  const hiddenCount = matches.length - MAX_ROW_COUNT;
  return (
    <>
      {(tracks.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <TextField label="Search tracks" icon="search" value={query} onChangeText={setQuery} />
      )}
      {matches.length === 0 ? (
        <Notice icon="search" message="No track matches. Try another word." />
      ) : (
        <RowGroup footer={hiddenCount > 0 ? `Search to find ${formatCount(hiddenCount, 'more track')}.` : undefined}>
          {matches.slice(0, MAX_ROW_COUNT).map(({ id, title, path, parseError }) => (
            <Row
              key={id}
              title={title}
              subtitle={parseError ?? path}
              leading={<Artwork seed={title} icon={parseError ? 'alert-circle' : undefined} size={40} />}
              isSelected={id === selectedId}
              onPress={parseError ? undefined : () => onChoose(id)}
            />
          ))}
        </RowGroup>
      )}
      <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.md}>
        {buttons}
      </XStack>
    </>
  );
}
