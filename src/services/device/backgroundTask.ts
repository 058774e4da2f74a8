import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

/** Work that the system runs now and then while the app is closed. */
export interface BackgroundTask {
  schedule: () => Promise<void>;
  cancel: () => Promise<void>;
}

const SHORTEST_INTERVAL_MINUTES = 15;

/** Call this as the bundle loads: the system may start the app for the task alone, with no screen. */
export function defineBackgroundTask(name: string, work: () => Promise<void>): BackgroundTask {
  defineTask(name, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  return {
    schedule: () => registerTaskAsync(name, { minimumInterval: SHORTEST_INTERVAL_MINUTES }),
    cancel: () => unregisterTaskAsync(name),
  };
}
