import { clearLog, readLog, startLogger, writeLog } from '@/logging/logger';

import { createMemoryKeyValueStore } from '../support/memory-key-value-store';

jest.useFakeTimers();

function startTestLogger(isEnabled = true, entries = {}) {
  const keyValueStore = createMemoryKeyValueStore(entries);
  return { keyValueStore, stopLogger: startLogger(keyValueStore, () => isEnabled) };
}

test('nothing is recorded while logging is disabled', async () => {
  startTestLogger(false);
  writeLog('error', 'test', 'entry');
  expect(await readLog()).toEqual([]);
});

test('a burst of entries is stored in one delayed write', async () => {
  const writeValue = jest.spyOn(startTestLogger().keyValueStore, 'writeValue');
  for (let index = 0; index < 50; index++) writeLog('info', 'test', `entry ${index}`);
  await jest.advanceTimersByTimeAsync(999);
  expect(writeValue).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(writeValue).toHaveBeenCalledTimes(1);
});

test('entry 5,001 evicts entry 1 across a restart', async () => {
  const { keyValueStore, stopLogger } = startTestLogger();
  for (let number = 1; number <= 5000; number++) writeLog('info', 'test', `entry ${number}`);
  stopLogger();
  startLogger(keyValueStore, () => true);
  writeLog('info', 'test', 'entry 5001');
  const entries = await readLog();
  expect([entries.length, entries[0].message, entries.at(-1).message]).toEqual([5000, 'entry 2', 'entry 5001']);
});

test('a full log of long messages stays under 2 MB', async () => {
  const { keyValueStore } = startTestLogger();
  for (let batch = 0; batch < 12; batch++) {
    for (let index = 0; index < 1010; index++) writeLog('warn', 'test', 'x'.repeat(5000));
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect([...keyValueStore.entries.values()].join('').length).toBeLessThan(2_000_000);
});

test('clearLog removes stored and unsaved entries', async () => {
  startTestLogger();
  writeLog('info', 'test', 'stored');
  await jest.advanceTimersByTimeAsync(1000);
  writeLog('info', 'test', 'unsaved');
  await clearLog();
  expect(await readLog()).toEqual([]);
});

test('a version 1 log row opens whole', async () => {
  const entry = { ts: '2027-01-10T09:00:00.000Z', level: 'warn', source: 'midi', message: 'Unmapped note 60' };
  startTestLogger(true, { 'log/0': JSON.stringify({ version: 1, entries: [entry] }) });
  expect(await readLog()).toEqual([entry]);
});
