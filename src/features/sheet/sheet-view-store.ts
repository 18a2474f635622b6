import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/notation/zoom';
import { createPersistentStore } from '@/storage/persistent-store';

const sheetViewSchema = z.object({
  view: z.enum(['notation', 'highway']),
  scrollMode: z.enum(['page', 'scroll']),
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  isDrumless: z.boolean(),
  isSightReading: z.boolean(),
  isMetronomeEnabled: z.boolean(),
});

type SheetView = z.infer<typeof sheetViewSchema>;

/** The sheet player's preferences that apply to every file. */
export const useSheetViewStore = createPersistentStore({
  name: 'sheet-view',
  version: 1,
  schema: sheetViewSchema,
  initialState: {
    view: 'notation',
    scrollMode: 'scroll',
    zoom: 1,
    isDrumless: false,
    isSightReading: false,
    isMetronomeEnabled: true,
  },
});

export function updateSheetView(changes: Partial<SheetView>): void {
  useSheetViewStore.setState(changes);
}
