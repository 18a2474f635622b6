import { YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SPACING } from '@/constants/layout';
import type { ListedKind } from '@/storage/definitions/library-view';
import { type ImportEntries, importFiles, importStarterSongs } from '@/stores/library/import-entries';
import { useIsLibraryLoading, useLibraryStore } from '@/stores/library/library-store';

import { FormatGuide } from './format-guide';
import { updateLibraryView } from './library-view-store';
import { StatePanel } from './state-panel';

type ListEmptyStateProps = {
  kind: ListedKind;
  query: string;
  onClearSearch: () => void;
  onImport: (importEntries: ImportEntries) => void;
};

export function ListEmptyState({ kind, query, onClearSearch, onImport }: ListEmptyStateProps): ReactElement {
  const isLoading = useIsLibraryLoading();
  const hasItems = useLibraryStore((state) => state.items.some((item) => item.kind === kind));
  if (hasItems && query.trim() === '') {
    return (
      <EmptyState icon="heart" title="No favourites yet" message="Tap the heart on any music to keep it here.">
        <Button label="Show all" variant="secondary" onPress={() => updateLibraryView({ mode: 'all' })} />
      </EmptyState>
    );
  }
  if (hasItems) {
    return (
      <EmptyState icon="search" title="No matches" message={`Nothing here matches “${query.trim()}”.`}>
        <Button label="Clear search" variant="secondary" onPress={onClearSearch} />
      </EmptyState>
    );
  }
  if (isLoading) {
    return <EmptyState icon="hourglass" title="Looking for music" message="It appears here as soon as it’s found." />;
  }
  return (
    <YStack gap={SPACING.md}>
      <StatePanel>
        <EmptyState
          icon={kind === 'sheet' ? 'musical-notes' : 'disc'}
          title={kind === 'sheet' ? 'No sheet music yet' : 'No songs yet'}
          message="Add files with the Files app into the app folder, then tap Refresh."
        >
          <Button icon="sparkles" label="Add starter songs" onPress={() => onImport(importStarterSongs)} />
          <Button icon="document-text" label="Import files" variant="secondary" onPress={() => onImport(importFiles)} />
        </EmptyState>
      </StatePanel>
      <FormatGuide />
    </YStack>
  );
}
