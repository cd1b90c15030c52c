import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import type { BackgroundTasks } from '../platform/backgroundTasks';

// PeriodicTaskService.kt schedules the task of this name.
const ANDROID_TASK_NAME = 'PeriodicTask';
const IOS_INTERVAL_MINUTES = 60;

export const nativeBackgroundTasks: BackgroundTasks = {
  registerPeriodicTask(task) {
    // A rejection would leave the task unfinished, and the system throttles an app that does so.
    const runTask = (): Promise<void> => task().catch((error: unknown) => console.error('Periodic task failed', error));

    if (Platform.OS === 'android') {
      AppRegistry.registerHeadlessTask(ANDROID_TASK_NAME, () => runTask);
      return;
    }
    BackgroundFetch.configure(
      { minimumFetchInterval: IOS_INTERVAL_MINUTES },
      (taskId) => void runTask().then(() => BackgroundFetch.finish(taskId)),
      (timedOutTaskId) => BackgroundFetch.finish(timedOutTaskId),
    ).catch((error: unknown) => console.warn('Background App Refresh is unavailable', error));
  },
};
