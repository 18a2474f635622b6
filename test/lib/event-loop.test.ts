const mockScheduleCallback = jest.fn();
jest.mock('scheduler', () => ({ unstable_NormalPriority: 3, unstable_scheduleCallback: mockScheduleCallback }));

const { yieldToEventLoop } = jest.requireActual('@/lib/event-loop');

test('yieldToEventLoop resumes from a scheduler task of normal priority, without a timer', async () => {
  jest.useFakeTimers();
  const resumed = yieldToEventLoop();
  const [priority, runTask] = mockScheduleCallback.mock.lastCall;
  runTask();
  await resumed;
  expect({ priority, timerCount: jest.getTimerCount() }).toEqual({ priority: 3, timerCount: 0 });
});
