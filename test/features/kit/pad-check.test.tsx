import { act, screen } from '@testing-library/react-native';

import { useActiveKitStore } from '@/input/active-kit-store';
import { updateKnownKit } from '@/stores/kits/known-kits-store';

import { plugKit, renderAppWithKit, sendKitStroke, unplugKit } from '../../support/kit';
import { pressButton } from '../../support/render-app';

/** The TD-17's note for each step. */
const STEP_NOTES = [
  '24',
  '26',
  '28',
  '25',
  '2C',
  '2A',
  '2E',
  '16',
  '1A',
  '30',
  '32',
  '2D',
  '2F',
  '2B',
  '3A',
  '31',
  '37',
  '33',
  '3B',
  '35',
];

async function passSteps(stepCount) {
  const services = await renderAppWithKit('/kit/check');
  for (const note of STEP_NOTES.slice(0, stepCount)) await sendKitStroke(services, `99 ${note} 64`);
  return services;
}

test('playing every pad and zone completes the check', async () => {
  await passSteps(STEP_NOTES.length);
  expect(screen.getByText('Pad check done')).toBeOnTheScreen();
});

test('a completed check leads to calibration', async () => {
  await passSteps(STEP_NOTES.length);
  await pressButton('Next: calibrate');
  expect(screen.getByText('Latency Calibration')).toBeOnTheScreen();
});

test('another pad does not pass the step', async () => {
  await sendKitStroke(await passSteps(0), '99 26 64');
  expect(screen.getByText('Step 1 of 20')).toBeOnTheScreen();
  expect(screen.getByText('That was note 38, which plays Snare. Should it play Kick?')).toBeOnTheScreen();
});

test('an unexpected note can be assigned to the pad of the step', async () => {
  const services = await passSteps(0);
  await sendKitStroke(services, '99 21 64');
  await pressButton('Assign note 33');
  await sendKitStroke(services, '99 21 64');
  expect(services.audioOutput.playDrum.mock.calls).toEqual([['kick', 100]]);
});

test('another zone of the same pad is not offered for assignment', async () => {
  await sendKitStroke(await passSteps(2), '99 26 64');
  expect(screen.getByText(/It scores the same/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Assign/ })).toBeNull();
});

test('a hi-hat with one note passes the closed step through controller 4', async () => {
  await sendKitStroke(await passSteps(STEP_NOTES.indexOf('2A')), 'B9 04 5A 99 2E 60');
  expect(screen.getByText('Hit the open hi-hat')).toBeOnTheScreen();
});

describe('a missing pad', () => {
  beforeEach(async () => {
    await passSteps(STEP_NOTES.indexOf('2D'));
    await pressButton('I have no tom 2');
  });

  test('has its zones skipped', () => {
    expect(screen.getByText('Hit tom 3')).toBeOnTheScreen();
  });

  test('has its notes moved to the nearest pad', () => {
    expect(useActiveKitStore.getState().laneSubstitutions).toEqual({ tom2: 'tom1' });
  });
});

test('playing a pad that was marked as missing restores it', async () => {
  const services = await passSteps(0);
  act(() => updateKnownKit('TD-17', { missingLanes: ['kick'] }));
  await sendKitStroke(services, '99 24 64');
  expect(useActiveKitStore.getState().laneSubstitutions).toEqual({});
});

test('the previous step can be repeated', async () => {
  await passSteps(1);
  await pressButton('Previous step');
  expect(screen.getByText('Play the kick')).toBeOnTheScreen();
});

test('the previous step after a missing pad asks about that pad again', async () => {
  await passSteps(STEP_NOTES.indexOf('2D'));
  await pressButton('I have no tom 2');
  await pressButton('Previous step');
  expect(screen.getByRole('button', { name: 'I have no tom 2' })).toBeOnTheScreen();
});

test('the check continues after a brief unplug', async () => {
  const services = await passSteps(3);
  await unplugKit(services);
  await plugKit(services);
  expect(screen.getByText('Step 4 of 20')).toBeOnTheScreen();
});

test('skipped pads are not counted as checked', async () => {
  await passSteps(1);
  while (screen.queryByRole('button', { name: 'Skip' })) await pressButton('Skip');
  expect(screen.getByText('1 of 8 pads checked')).toBeOnTheScreen();
});
