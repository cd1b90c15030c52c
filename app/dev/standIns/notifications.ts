import type { Notifications } from '../../src/platform/notifications';
import { queryParameters } from '../queryParameters';

const isAuthorized = queryParameters.get('notifications') !== 'denied';

/** Logs notifications to the browser's console. `?notifications=denied` simulates a refused permission. */
export const previewNotifications: Notifications = {
  requestPermission: () => Promise.resolve(isAuthorized),
  async showNotification({ title, body }) {
    if (isAuthorized) console.info(`Notification: title=${title}, body=${body}`);
  },
};
