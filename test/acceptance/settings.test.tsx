import { screen } from '@testing-library/react-native';

import { useSettingsStore } from '@/stores/settings-store';

import { advanceTime, pressButton, renderApp } from '../support/render-app';
import { DOWNLOAD_DURATION_MS } from '../support/sound-pack';

let services;

beforeEach(async () => {
  services = await renderApp('/settings');
  jest.spyOn(services.downloadSource, 'downloadFile');
  services.networkStatus.setOnline(false);
  await pressButton('Download sound pack');
});

test('acceptance 12: an offline sound pack download shows "Needs internet" and leaves the state unchanged', () => {
  expect(screen.getByText('Needs internet')).toBeOnTheScreen();
  expect(useSettingsStore.getState().soundPackState).toBe('none');
  expect(services.downloadSource.downloadFile).not.toHaveBeenCalled();
});

test('Retry installs the sound pack once the device is online', async () => {
  services.networkStatus.setOnline(true);
  await pressButton('Retry');
  await advanceTime(DOWNLOAD_DURATION_MS);
  expect(screen.getByText('Installed')).toBeOnTheScreen();
});
