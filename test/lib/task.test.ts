import { runTaskInSlices } from '@/lib/task';

jest.useFakeTimers({ advanceTimers: true });

function* createSlowTask() {
  for (const progress of [0.25, 0.5, 0.75, 1]) {
    jest.advanceTimersByTime(6);
    yield progress;
  }
  return 'result';
}

test('runTaskInSlices resolves to the task result', async () => {
  await expect(runTaskInSlices(createSlowTask())).resolves.toBe('result');
});

test('runTaskInSlices reports progress once per slice', async () => {
  const onProgress = jest.fn();
  await runTaskInSlices(createSlowTask(), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.5], [1]]);
});

test('runTaskInSlices rejects after its signal aborts', async () => {
  const controller = new AbortController();
  const result = runTaskInSlices(createSlowTask(), { signal: controller.signal, onProgress: () => controller.abort() });
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
