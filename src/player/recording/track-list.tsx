import { type ReactElement, useState } from 'react';

import { Artwork } from '@/components/ui/artwork';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { TextField } from '@/components/ui/text-field';
import { useColors } from '@/hooks/use-colors';
import { formatCount } from '@/lib/format-text';
import type { LibraryItem } from '@/lib/library/library-item';
import { searchItems } from '@/lib/library/query-items';
import { useCoverUri } from '@/stores/library/use-cover-uri';

/** The list is not virtualised, so search reaches the rest of a large library. */
const MAX_ROW_COUNT = 40;
const MIN_SEARCHABLE_COUNT = 7;

type TrackChoiceProps = { selectedId: string | undefined; onChoose: (item: LibraryItem) => void };

type TrackListProps = TrackChoiceProps & { groups: readonly { title: string; items: readonly LibraryItem[] }[] };

function describeTrack({ kind, path, artist, stems, parseError }: LibraryItem): string {
  if (kind !== 'chart') return parseError ?? path;
  const drumsText = stems.includes('drums') ? 'Without drums' : 'No separate drum track to remove';
  return artist ? `${artist} · ${drumsText}` : drumsText;
}

/** A searchable choice of audio files and songs to play along to. Empty groups are left out. */
export function TrackList({ groups, selectedId, onChoose }: TrackListProps): ReactElement {
  const [query, setQuery] = useState('');
  const trackCount = groups.reduce((sum, { items }) => sum + items.length, 0);
  const foundGroups = groups
    .map(({ title, items }) => ({ title, items: searchItems(items, query) }))
    .filter(({ items }) => items.length > 0);
  return (
    <>
      {(trackCount >= MIN_SEARCHABLE_COUNT || query !== '') && (
        <TextField label="Search tracks" icon="search" value={query} onChangeText={setQuery} />
      )}
      {foundGroups.length === 0 && <Notice icon="search" message="No track matches. Try another word." />}
      {foundGroups.map(({ title, items }) => {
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
    </>
  );
}

function TrackRow({ item, selectedId, onChoose }: TrackChoiceProps & { item: LibraryItem }): ReactElement {
  const { id, title, parseError } = item;
  const colors = useColors();
  const isSelected = id === selectedId;
  const coverUri = useCoverUri(item);
  return (
    <Row
      title={title}
      subtitle={describeTrack(item)}
      leading={<Artwork seed={title} uri={coverUri} icon={parseError ? 'alert-circle' : undefined} size={40} />}
      trailing={!isSelected && !parseError && <Icon name="chevron-forward" size={18} color={colors.labelMuted} />}
      isSelected={isSelected}
      onPress={parseError ? undefined : () => onChoose(item)}
    />
  );
}
