import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { presentToast } from '@/components/ui/toast-store';

import { createTestServices } from '../../support/create-test-services';
import { pressButton, renderApp, restartApp } from '../../support/render-app';

test.each(['Lessons', 'Rudiments', 'Sheet Music', 'Rhythm Game', 'Jam', 'Settings'])(
  'Home has the %s tile',
  async (name) => {
    await renderApp();
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  },
);

test('the status chip reads "Touch pads" without a kit', async () => {
  await renderApp();
  expect(screen.getByRole('button', { name: 'Touch pads' })).toBeOnTheScreen();
});

test('a dismissed setup card stays hidden after a restart', async () => {
  const services = await renderApp();
  await pressButton('Dismiss kit setup');
  await restartApp(services);
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Set up my kit' })).toBeNull();
});

test('an unknown route leads back to Home', async () => {
  await renderApp('/no-such-page');
  await pressButton('Go to Home');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

test('a storage read failure at start-up can be retried', async () => {
  const services = createTestServices();
  jest.spyOn(services.keyValueStore, 'listKeys').mockRejectedValueOnce(new Error('database is locked'));
  await renderApp('/', { services });
  await pressButton('Try again');
  expect(screen.getByRole('heading', { name: 'Practice' })).toBeOnTheScreen();
});

test('an open sheet shows the toast instead of the screen', async () => {
  await renderApp('/library');
  await pressButton('Add music');
  act(() => presentToast('Link copied'));
  expect(screen.getAllByText('Link copied', { includeHiddenElements: true })).toHaveLength(1);
});

test('the screen shows the toast again after a sheet closes', async () => {
  await renderApp('/library');
  await pressButton('Add music');
  act(() => presentToast('Link copied'));
  await pressButton('Close');
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test('a toast is announced to screen readers', async () => {
  await renderApp();
  act(() => presentToast('Link copied'));
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Link copied');
});
