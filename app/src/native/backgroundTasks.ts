import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTasks } from '../platform/backgroundTasks';

const MINIMUM_INTERVAL_MINUTES = 60;

export const nativeBackgroundTasks: BackgroundTasks = {
  registerPeriodicTask(task) {
    // The system throttles an app that leaves a task unfinished, whether it failed or timed out.
    async function runTask(taskId: string): Promise<void> {
      try {
        await task();
      } catch (error) {
        console.error(`Background task failed: taskId=${taskId}`, error);
      }
      BackgroundFetch.finish(taskId);
    }

    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
      if (timeout) BackgroundFetch.finish(taskId);
      else await runTask(taskId);
    });
    BackgroundFetch.configure(
      {
        minimumFetchInterval: MINIMUM_INTERVAL_MINUTES,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
      (taskId) => void runTask(taskId),
      (taskId) => BackgroundFetch.finish(taskId),
    ).catch((error: unknown) => {
      // iOS rejects when the user has turned off Background App Refresh.
      console.warn('Background tasks are unavailable', error);
    });
  },
};
