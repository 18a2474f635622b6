import { screen } from '@testing-library/react-native';

import { launchApp } from './support/production-app';

const mockEvaluatedModules: string[] = [];

function mockEmptyModule(name) {
  mockEvaluatedModules.push(name);
  return {};
}

jest.mock('@shopify/react-native-skia', () => mockEmptyModule('Skia'));
jest.mock('react-native-audio-api', () => mockEmptyModule('audio library'));
jest.mock('react-native-webview', () => mockEmptyModule('web view'));
jest.mock('@/lib/engine/practice-engine', () => mockEmptyModule('engine'));
jest.mock('@/lib/formats/parse-score', () => mockEmptyModule('score parsers'));
jest.mock('@/lib/notation/measure-score', () => mockEmptyModule('notation'));

test('Home appears without evaluating the modules that only other screens use', async () => {
  await launchApp();
  expect(screen.getByRole('button', { name: 'Start lesson' })).toBeOnTheScreen();
  expect(mockEvaluatedModules).toEqual([]);
});
