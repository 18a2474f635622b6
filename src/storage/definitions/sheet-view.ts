import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/notation/zoom';

import { defineStore } from '../store-definition';

const sheetViewSchema = z.object({
  view: z.enum(['notation', 'highway']),
  scrollMode: z.enum(['page', 'scroll']),
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  isDrumless: z.boolean(),
  isSightReading: z.boolean(),
  isMetronomeEnabled: z.boolean(),
});

export type SheetView = z.infer<typeof sheetViewSchema>;

export const sheetViewDefinition = defineStore({
  name: 'sheet-view',
  label: 'sheet music settings',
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
