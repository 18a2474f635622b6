import { readFileSync } from 'node:fs';

import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';

import appConfig from '../../../app.json';
import { pressButton, renderApp } from '../../support/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const { version, extra } = appConfig.expo;

let fileStore;

beforeEach(async () => {
  ({ fileStore } = await renderApp('/settings/credits'));
  jest.spyOn(fileStore, 'readAsset').mockImplementation(async (filePath) => readFileSync(filePath));
});

test('Credits shows the version in app.json', () => {
  expect(screen.getByText(`Version ${version}`)).toBeOnTheScreen();
});

test('Credits shows the privacy statement', () => {
  expect(screen.getByText('Stickwork collects no user data')).toBeOnTheScreen();
});

test('Open link passes the community address to the system', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await pressButton('Open link');
  expect(openUrl).toHaveBeenCalledWith(extra.communityUrl);
});

test('a link that no app can open is reported', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await pressButton('Open link');
  expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
});

test('Copy link puts the community address on the clipboard', async () => {
  await pressButton('Copy link');
  expect(setStringAsync).toHaveBeenCalledWith(extra.communityUrl);
  expect(screen.getByText('Link copied')).toBeOnTheScreen();
});

test('a refused clipboard write is reported', async () => {
  setStringAsync.mockResolvedValueOnce(false);
  await pressButton('Copy link');
  expect(screen.getByText(/couldn’t be copied/)).toBeOnTheScreen();
});

test.each([
  ['Fluid R3', /2008 Frank Wen/, /^Permission is hereby granted/],
  ['AVL Drumkits', /2015 Glen MacArthur/, /^Creative Commons Attribution-ShareAlike 3.0/],
  ['Bravura', /2019, Steinberg/, /^SIL OPEN FONT LICENSE/],
])('%s shows its copyright line and licence text', async (name, notice, licenceText) => {
  await pressButton(name);
  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.getByText(licenceText)).toBeOnTheScreen();
});

test('a licence text that cannot be read is reported', async () => {
  fileStore.readAsset.mockRejectedValueOnce(new Error('ENOSPC'));
  await pressButton('Bravura');
  expect(screen.getByText(/^The licence couldn’t be read/)).toBeOnTheScreen();
});

test('a package that only a dependency imports is credited', async () => {
  await pressButton('Open-source libraries');
  await pressButton('semver');
  expect(screen.getByText(/Isaac Z. Schlueter/)).toBeOnTheScreen();
});

test('a library with two licences shows both texts', async () => {
  await pressButton('Open-source libraries');
  await pressButton('pako');
  expect(screen.getByText(/^Permission is hereby granted/)).toBeOnTheScreen();
  expect(screen.getByText(/^This software is provided 'as-is'/)).toBeOnTheScreen();
});
