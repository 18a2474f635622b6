import { createPromiseQueue } from '@/lib/promise-queue';

test('an operation starts after the previous one has settled', async () => {
  const enqueueOperation = createPromiseQueue();
  const events = [];
  enqueueOperation(async () => {
    await new Promise(setImmediate);
    events.push('first ended');
  });
  await enqueueOperation(async () => events.push('second started'));
  expect(events).toEqual(['first ended', 'second started']);
});

test('a rejection reaches only its own caller', async () => {
  const enqueueOperation = createPromiseQueue();
  const firstResult = enqueueOperation(() => Promise.reject(new Error('Disk full')));
  const secondResult = enqueueOperation(async () => 'saved');
  await expect(firstResult).rejects.toThrow('Disk full');
  await expect(secondResult).resolves.toBe('saved');
});
