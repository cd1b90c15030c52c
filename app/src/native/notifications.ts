import notifee, { AuthorizationStatus, type NotificationSettings } from 'react-native-notify-kit';
import type { Notifications } from '../platform/notifications';

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

export function createNativeNotifications(): Notifications {
  // The library requires a handler, although a tap only opens the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    requestPermission: async () => isAuthorized(await notifee.requestPermission()),
    async showNotification({ channel, ...content }) {
      if (!isAuthorized(await notifee.getNotificationSettings())) return;
      await notifee.createChannel(channel);
      await notifee.displayNotification({
        ...content,
        android: { channelId: channel.id, smallIcon: 'ic_notification', pressAction: { id: 'default' } },
      });
    },
  };
}
