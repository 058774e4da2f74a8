import { defineTask } from 'expo-task-manager';

import { defineBackgroundTask } from './backgroundTask';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 'success', Failed: 'failure' },
}));

it.each([
  ['success', () => Promise.resolve()],
  ['failure', () => Promise.reject(new Error('Offline'))],
])('reports %s to the system', async (result, work) => {
  defineBackgroundTask('sample', work);

  const [, run] = defineTask.mock.lastCall;

  expect(await run()).toBe(result);
});
