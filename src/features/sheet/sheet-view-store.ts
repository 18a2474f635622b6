import { useWindowLayout } from '@/hooks/use-window-layout';
import { MAX_ZOOM } from '@/lib/notation/zoom';
import { sheetViewDefinition, type SheetView } from '@/storage/definitions/sheet-view';
import { getPersistentStore } from '@/storage/persistent-store';

/** A phone in landscape cannot show the current line and the next at a larger zoom. */
const SHORT_LAYOUT_MAX_ZOOM = 1.2;

/** The sheet player's preferences that apply to every file. */
export const useSheetViewStore = getPersistentStore(sheetViewDefinition);

export function updateSheetView(changes: Partial<SheetView>): void {
  useSheetViewStore.setState(changes);
}

/** Returns the stored zoom, limited to the largest that the window allows. */
export function useSheetZoom(): { zoom: number; maxZoom: number } {
  const maxZoom = useWindowLayout().isShort ? SHORT_LAYOUT_MAX_ZOOM : MAX_ZOOM;
  const storedZoom = useSheetViewStore((state) => state.zoom);
  return { zoom: Math.min(storedZoom, maxZoom), maxZoom };
}
