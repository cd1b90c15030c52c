export interface BackgroundTasks {
  /**
   * Runs `task` about hourly, when the system chooses; iOS allows it about 30 seconds. It can run while the app's
   * screens are mounted. Call this once from the entry point: Android also starts the closed app without any screen.
   */
  registerPeriodicTask(task: () => Promise<void>): void;
}
