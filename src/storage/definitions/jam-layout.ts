import { jamLayoutSchema } from '@/lib/jam/jam-layout';

import { defineStore } from '../store-definition';

export const jamLayoutDefinition = defineStore({
  name: 'jam-layout',
  label: 'Jam layout',
  version: 1,
  schema: jamLayoutSchema,
  initialState: { id: 'standard', pads: [] },
});
