// `scheduler` captures the real `setImmediate` at import, so fake timers could not advance sliced work.
jest.mock('@/lib/event-loop', () => ({ yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)) }));
