import { emitTouchHit } from '@/input/emit-touch-hit';
import { updateSettings } from '@/stores/settings-store';

import { createScore } from '../support/engine-simulation';
import { startKitSimulation } from '../support/kit-simulation';

test('a tap that is late by the calibrated touch latency is on time', async () => {
  const { startEngine, advanceTo } = await startKitSimulation({ deviceNames: [] });
  updateSettings({ touchLatencyMs: 120 });
  const engine = startEngine(createScore([{ timeMs: 1000 }]));
  advanceTo(1120);
  emitTouchHit({ voice: 'snare', timestampMs: performance.now() });
  expect(engine.getResult().hitErrors).toMatchObject([{ errorMs: 0 }]);
});
