import { sheetViewDefinition, type SheetView } from '@/storage/definitions/sheet-view';
import { getPersistentStore } from '@/storage/persistent-store';

/** The sheet player's preferences that apply to every file. */
export const useSheetViewStore = getPersistentStore(sheetViewDefinition);

export function updateSheetView(changes: Partial<SheetView>): void {
  useSheetViewStore.setState(changes);
}
