import { z } from 'zod';

import { ACCENT_NAMES, THEME_NAMES } from '@/constants/colors';

import { defineStore } from '../store-definition';

export const MAX_LATENCY_MS = 300;

export const latencySchema = z.int().min(-MAX_LATENCY_MS).max(MAX_LATENCY_MS);
const volumeSchema = z.number().min(0).max(1);

const settingsSchema = z.object({
  id: z.literal('singleton'),
  theme: z.enum(THEME_NAMES),
  accent: z.enum(ACCENT_NAMES),
  /** Offset of the active input: the connected kit's, or `touchLatencyMs`. */
  latencyMs: latencySchema,
  touchLatencyMs: latencySchema,
  useKitSounds: z.boolean(),
  metronomeVolume: volumeSchema,
  masterVolume: volumeSchema,
  soundPackState: z.enum(['none', 'downloading', 'installed', 'failed']),
  loggingEnabled: z.boolean(),
  setupDismissed: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const settingsDefinition = defineStore({
  name: 'settings',
  label: 'settings',
  version: 1,
  schema: settingsSchema,
  initialState: {
    id: 'singleton',
    theme: 'dark',
    accent: 'blue',
    latencyMs: 0,
    touchLatencyMs: 0,
    useKitSounds: false,
    metronomeVolume: 0.7,
    masterVolume: 0.9,
    soundPackState: 'none',
    loggingEnabled: false,
    setupDismissed: false,
  },
  localFields: ['soundPackState'],
});
