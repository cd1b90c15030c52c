export interface LocalNotification {
  /** A notification replaces an earlier one that has the same ID. */
  id: string;
  title: string;
  body: string;
  /** Android lists the channel under its translated `name` in the system's settings. */
  channel: { id: string; name: string };
}

export interface Notifications {
  /** Prompts if the system still allows it, so call it from a screen. Resolves to whether notifications are shown. */
  requestPermission(): Promise<boolean>;
  /** Does nothing without the permission. A tap opens the app. */
  showNotification(notification: LocalNotification): Promise<void>;
}
