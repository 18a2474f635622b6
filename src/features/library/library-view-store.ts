import { libraryViewDefinition, type LibraryView } from '@/storage/definitions/library-view';
import { getPersistentStore } from '@/storage/persistent-store';

export const useLibraryViewStore = getPersistentStore(libraryViewDefinition);

export function updateLibraryView(changes: Partial<LibraryView>): void {
  useLibraryViewStore.setState(changes);
}
