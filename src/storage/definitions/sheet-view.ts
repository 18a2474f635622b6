import { z } from 'zod';

import { MAX_ZOOM, MIN_ZOOM } from '@/lib/notation/zoom';

import { defineMigration, defineStore } from '../store-definition';

const version1Schema = z.object({
  view: z.enum(['notation', 'highway']),
  scrollMode: z.enum(['page', 'scroll']),
  zoom: z.number().min(MIN_ZOOM).max(MAX_ZOOM),
  isDrumless: z.boolean(),
  isSightReading: z.boolean(),
  isMetronomeEnabled: z.boolean(),
});

const sheetViewSchema = version1Schema.extend({
  isChart: z.boolean(),
  hasTwoVoices: z.boolean(),
  hasLaneColors: z.boolean(),
});

const DEFAULT_NOTATION_STYLE = { isChart: false, hasTwoVoices: false, hasLaneColors: false };

export type SheetView = z.infer<typeof sheetViewSchema>;

export const sheetViewDefinition = defineStore({
  name: 'sheet-view',
  label: 'sheet music settings',
  version: 2,
  schema: sheetViewSchema,
  initialState: {
    view: 'notation',
    scrollMode: 'scroll',
    zoom: 1,
    isDrumless: false,
    isSightReading: false,
    isMetronomeEnabled: true,
    ...DEFAULT_NOTATION_STYLE,
  },
  migrations: [
    defineMigration({
      fromVersion: 1,
      schema: version1Schema,
      migrateState: (state) => ({ ...state, ...DEFAULT_NOTATION_STYLE }),
    }),
  ],
});
