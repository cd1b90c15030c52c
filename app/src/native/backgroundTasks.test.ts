import { setImmediate } from 'node:timers/promises';
import { AppRegistry, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { nativeBackgroundTasks } from './backgroundTasks';

jest.mock('react-native-background-fetch', () => ({ configure: jest.fn(), finish: jest.fn() }));

const error = new Error('Disk full');
const failingTask = () => Promise.reject(error);

beforeEach(() => {
  jest.clearAllMocks();
  jest.spyOn(console, 'error').mockImplementation();
  BackgroundFetch.configure.mockResolvedValue(2);
});

it('logs a failure and resolves the headless task on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  nativeBackgroundTasks.registerPeriodicTask(failingTask);
  const [taskName, getTask] = registerHeadlessTask.mock.lastCall;

  await getTask()();

  expect(taskName).toBe('PeriodicTask');
  expect(console.error).toHaveBeenCalledWith('Periodic task failed', error);
});

describe('on iOS', () => {
  async function startTask(task) {
    jest.replaceProperty(Platform, 'OS', 'ios');
    nativeBackgroundTasks.registerPeriodicTask(task);
    const [, onEvent, onTimeout] = BackgroundFetch.configure.mock.lastCall;
    onEvent('task-1');
    await setImmediate();
    return { onTimeout };
  }

  it('finishes a task that failed', async () => {
    await startTask(failingTask);

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });

  it('finishes a running task only at its timeout', async () => {
    const { onTimeout } = await startTask(() => new Promise(() => {}));
    expect(BackgroundFetch.finish).not.toHaveBeenCalled();

    onTimeout('task-1');

    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  });
});
