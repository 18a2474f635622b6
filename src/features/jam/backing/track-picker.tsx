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
import type { LibraryItem } from '@/lib/library/library-item';
import { refreshAndAnnounce } from '@/stores/library/announce-refresh';
import { importFiles, importStarterSongs } from '@/stores/library/import-entries';
import { useIsLibraryLoading, useLibraryItems, useLibraryStore } from '@/stores/library/library-store';
import { STARTER_FILES } from '@/stores/library/starter-files';
import { useCoverUri } from '@/stores/library/use-cover-uri';

/** The sheet's list is not virtualised, so search reaches the rest of a large library. */
const MAX_ROW_COUNT = 40;
const MIN_SEARCHABLE_COUNT = 7;

type TrackPickerProps = { selectedId: string | undefined; onChoose: (itemId: string) => void };

function hasAccompaniment({ stems, parseError }: LibraryItem): boolean {
  return !parseError && stems.some((stemName) => stemName !== 'drums');
}

function describeTrack({ kind, path, artist, stems, parseError }: LibraryItem): string {
  if (kind !== 'chart') return parseError ?? path;
  const drumsText = stems.includes('drums') ? 'Without drums' : 'No separate drum track to remove';
  return artist ? `${artist} · ${drumsText}` : drumsText;
}

export function TrackPicker({ selectedId, onChoose }: TrackPickerProps): ReactElement {
  const { fileStore } = useServices();
  const audioFiles = useLibraryItems('backing');
  const songs = useLibraryItems('chart').filter(hasAccompaniment);
  const trackCount = audioFiles.length + songs.length;
  const hasStarterSongs = songs.some((song) => STARTER_FILES.some(({ path }) => path === song.path));
  const isLibraryLoading = useIsLibraryLoading();
  const isImporting = useLibraryStore((library) => library.isImporting);
  const [query, setQuery] = useState('');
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

  const searchText = query.trim().toLowerCase();
  const isMatch = ({ title, artist = '', path }: LibraryItem): boolean =>
    `${title} ${artist} ${path}`.toLowerCase().includes(searchText);
  const groups = [
    { title: 'Audio files', items: audioFiles.filter(isMatch) },
    { title: 'Songs', items: songs.filter(isMatch) },
  ].filter(({ items }) => items.length > 0);
  return (
    <>
      {(trackCount >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <TextField label="Search tracks" icon="search" value={query} onChangeText={setQuery} />
      )}
      {groups.length === 0 && <Notice icon="search" message="No track matches. Try another word." />}
      {groups.map(({ title, items }) => {
        const hiddenCount = items.length - MAX_ROW_COUNT;
        const footer = hiddenCount > 0 ? `Search to find ${formatCount(hiddenCount, 'more track')}.` : undefined;
        return (
          <RowGroup key={title} title={title} footer={footer}>
            {items.slice(0, MAX_ROW_COUNT).map((item) => (
              <TrackRow key={item.id} item={item} selectedId={selectedId} onChoose={onChoose} />
            ))}
          </RowGroup>
        );
      })}
      <XStack flexWrap="wrap" justifyContent="center" gap={SPACING.md}>
        {buttons}
      </XStack>
    </>
  );
}

function TrackRow({ item, selectedId, onChoose }: TrackPickerProps & { item: LibraryItem }): ReactElement {
  const { id, title, parseError } = item;
  const coverUri = useCoverUri(item);
  return (
    <Row
      title={title}
      subtitle={describeTrack(item)}
      leading={<Artwork seed={title} uri={coverUri} icon={parseError ? 'alert-circle' : undefined} size={40} />}
      isSelected={id === selectedId}
      onPress={parseError ? undefined : () => onChoose(id)}
    />
  );
}
