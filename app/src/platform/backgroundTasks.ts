export interface BackgroundTasks {
  /**
   * Runs `task` at most hourly, when the system chooses, with about 30 seconds to finish. It can run while the app's
   * screens are mounted. Call this once from the entry point: Android also starts the closed app without any screen.
   */
  registerPeriodicTask(task: () => Promise<void>): void;
}
