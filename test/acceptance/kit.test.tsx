import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/settings-store';

import { renderAppWithKit, sendKitStroke, startKitReplay, waitForRunEnd } from '../support/kit';
import { pressButton, pressControl, restartApp } from '../support/render-app';

test('acceptance 7: Learn maps a pad to the snare and later hits register there', async () => {
  const services = await renderAppWithKit('/kit');
  await pressButton('Drum module');
  await pressControl('radio', 'Custom');
  await pressButton('Back');
  await pressButton('Pad mapping');

  await pressButton('Learn Snare');
  await sendKitStroke(services, '99 1B 64');
  expect(screen.getByRole('button', { name: 'Remove note 27 from Snare' })).toBeOnTheScreen();

  await pressButton('Back');
  await sendKitStroke(services, '99 1B 50');
  expect(screen.getByLabelText('Note 27, lane Snare, velocity 80: Hit')).toBeOnTheScreen();
  expect(services.audioOutput.playDrum.mock.calls).toEqual([['snare', 80]]);
});

test('acceptance 8: calibrating 40 ms late stores an offset of about 40 ms', async () => {
  const services = await renderAppWithKit('/kit');
  expect(useSettingsStore.getState().latencyMs).toBe(0);

  await pressButton('Latency calibration');
  await startKitReplay(services, { offsetMs: 40 });
  await pressButton('Start');
  await waitForRunEnd();
  expect(screen.getByLabelText('Median: +40 ms')).toBeOnTheScreen();

  await restartApp(services, '/kit');
  expect(useSettingsStore.getState().latencyMs).toBe(40);
});
