import './disable-owner-stacks';
import 'react-native-gesture-handler/jestSetup';
import './mock-app-config';
import './mock-assets';

import { format, TextDecoder } from 'node:util';

// Where Buffer exists, unlike on Hermes, @exodus/bytes expects Node's TextDecoder instead of Expo's UTF-8 one.
global.TextDecoder = TextDecoder;

// React Native's preset wraps this in `jest.fn`, which would retain the four calls that React makes for each fiber.
performance.now = Date.now;

// expo-router's testing library installs this mock, which lacks `useFrameCallback`.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// Jest has no layout engine, so lists get a fixed viewport and row height.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 1000, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 1000, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 1000, height: 64 }),
}));

// A test that expects console output replaces the method with `jest.spyOn`.
const consoleMessages: string[] = [];
for (const methodName of ['error', 'warn']) {
  console[methodName] = (...values) => void consoleMessages.push(`console.${methodName}: ${format(...values)}`);
}

function assertNoConsoleMessages() {
  if (consoleMessages.length > 0) throw new Error(consoleMessages.splice(0).join('\n\n'));
}

afterEach(assertNoConsoleMessages);
afterAll(assertNoConsoleMessages);
