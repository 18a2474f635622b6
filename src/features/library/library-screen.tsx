import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { useServices } from '@/hooks/use-services';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { LibraryItem } from '@/lib/library/library-item';
import { listedKindSchema } from '@/storage/definitions/library-view';
import { refreshAndAnnounce } from '@/stores/library/announce-refresh';
import { chooseLibraryDirectory } from '@/stores/library/choose-library-directory';
import type { ImportEntries } from '@/stores/library/import-entries';
import { formatKindCounts } from '@/stores/library/item-text';
import { isLocationReadable, useIsLibraryLoading, useLibraryStore } from '@/stores/library/library-store';

import { AddSheet } from './add-sheet';
import { DirectoryChoiceState } from './directory-choice-state';
import { ItemErrorSheet } from './item-error-sheet';
import { ItemList } from './item-list';
import { LibraryToolbar } from './library-toolbar';
import { updateLibraryView, useLibraryViewStore } from './library-view-store';
import { ListEmptyState } from './list-empty-state';
import { ScanStatusBar } from './scan-status-bar';
import { SortSheet } from './sort-sheet';
import { useOpenedFiles } from './use-opened-files';

type OpenSheet = { name: 'add' | 'sort' } | { name: 'error'; item: LibraryItem } | null;

/** Selects the segment that the `kind` parameter names, then clears it, so that the same link works again. */
function useKindParameter(): void {
  const navigation = useNavigation<{ setParams(params: { kind: undefined }): void }>();
  const { data: kind } = listedKindSchema.safeParse(useLocalSearchParams().kind);
  useEffect(() => {
    if (!kind) return;
    updateLibraryView({ kind });
    navigation.setParams({ kind: undefined });
  }, [kind, navigation]);
}

/** Leaves Favourites, and switches segment when everything that was imported is in the other one. */
function revealItems(items: readonly LibraryItem[]): void {
  const kinds = listedKindSchema.options.filter((kind) => items.some((item) => item.kind === kind));
  if (kinds.length === 1) updateLibraryView({ kind: kinds[0] });
  if (kinds.length > 0 && useLibraryViewStore.getState().mode === 'favourites') updateLibraryView({ mode: 'all' });
}

export function LibraryScreen(): ReactElement {
  const { fileStore } = useServices();
  const { isTablet } = useWindowLayout();
  const items = useLibraryStore((state) => state.items);
  const location = useLibraryStore((state) => state.location);
  const kind = useLibraryViewStore((state) => state.kind);
  const isLoading = useIsLibraryLoading();
  const [query, setQuery] = useState('');
  const [openSheet, setOpenSheet] = useState<OpenSheet>(null);
  useKindParameter();

  const closeSheet = (): void => setOpenSheet(null);
  const handleRefresh = (): void => void refreshAndAnnounce(fileStore);
  const handleImportEnd = (importedItems: readonly LibraryItem[]): void => {
    if (importedItems.length > 0) setQuery('');
    revealItems(importedItems);
  };
  // The sheet stays open under the picker, because iOS cannot present one from a modal that is being dismissed.
  const handleImport = (importEntries: ImportEntries): void =>
    void importEntries(fileStore, closeSheet).then(handleImportEnd);
  const handleItemPress = useCallback((item: LibraryItem) => {
    Keyboard.dismiss();
    if (item.parseError) setOpenSheet({ name: 'error', item });
    else router.navigate(item.kind === 'chart' ? `/song/${item.id}` : `/play/sheet/${item.id}`);
  }, []);
  useOpenedFiles((openedItems) => {
    handleImportEnd(openedItems);
    if (openedItems.length === 1 && openedItems[0].kind !== 'backing') handleItemPress(openedItems[0]);
  });

  if (!isLocationReadable(location)) {
    return (
      <Page title="Library">
        <DirectoryChoiceState
          location={location}
          onChoose={() => handleImport(chooseLibraryDirectory)}
          onRetry={handleRefresh}
        />
      </Page>
    );
  }

  const isEmpty = items.length === 0;
  const actions = (
    <>
      <Chip icon="refresh" label="Refresh" isDisabled={isLoading} onPress={handleRefresh} />
      <IconButton
        icon="add"
        label="Add music"
        variant={isEmpty ? 'surface' : 'primary'}
        onPress={() => setOpenSheet({ name: 'add' })}
      />
    </>
  );
  const subtitle = isTablet ? formatKindCounts(items.filter((item) => !item.parseError)).join(' · ') : undefined;
  return (
    <Page title="Library" subtitle={subtitle} actions={actions} isScrollable={false}>
      <LibraryToolbar
        isLibraryEmpty={isEmpty}
        query={query}
        onQueryChange={setQuery}
        onSortPress={() => setOpenSheet({ name: 'sort' })}
      />
      <ScanStatusBar />
      <ItemList
        key={kind}
        kind={kind}
        query={query}
        onItemPress={handleItemPress}
        emptyState={
          <ListEmptyState kind={kind} query={query} onClearSearch={() => setQuery('')} onImport={handleImport} />
        }
      />
      {openSheet?.name === 'add' && <AddSheet onImport={handleImport} onClose={closeSheet} />}
      {openSheet?.name === 'sort' && <SortSheet onClose={closeSheet} />}
      {openSheet?.name === 'error' && (
        <ItemErrorSheet item={openSheet.item} onImport={handleImport} onClose={closeSheet} />
      )}
    </Page>
  );
}
