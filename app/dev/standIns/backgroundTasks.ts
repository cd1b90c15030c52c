import type { BackgroundTasks } from '../../src/platform/backgroundTasks';

/** `dispatchEvent(new Event('backgroundtask'))` runs the task. */
export const previewBackgroundTasks: BackgroundTasks = {
  registerPeriodicTask: (task) => window.addEventListener('backgroundtask', () => void task()),
};
