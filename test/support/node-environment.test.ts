import NodeEnvironment from './node-environment';

test.each(['setTimeout', 'setInterval'])('teardown clears a pending %s', async (functionName) => {
  jest.useFakeTimers();
  const environment = new NodeEnvironment({ projectConfig: { globals: {}, testEnvironmentOptions: {} } });
  environment.global[functionName](() => undefined, 5000);
  expect(jest.getTimerCount()).toBe(1);
  await environment.teardown();
  expect(jest.getTimerCount()).toBe(0);
});
