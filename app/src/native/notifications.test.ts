import notifee from 'react-native-notify-kit';
import { createNativeNotifications } from './notifications';

jest.mock('react-native-notify-kit', () => ({
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1, PROVISIONAL: 2 },
  onBackgroundEvent: jest.fn(),
  requestPermission: jest.fn(),
  getNotificationSettings: jest.fn(),
  createChannel: jest.fn(),
  displayNotification: jest.fn(),
}));

const content = { id: 'daily', title: 'Report ready', body: 'Open the inbox' };
const channel = { id: 'reports', name: 'Reports' };

beforeEach(() => jest.clearAllMocks());

it.each([
  [0, false],
  [1, true],
  [2, true],
])('maps authorizationStatus=%s to %s', async (authorizationStatus, isAuthorized) => {
  notifee.requestPermission.mockResolvedValue({ authorizationStatus });

  expect(await createNativeNotifications().requestPermission()).toBe(isAuthorized);
});

it('shows a notification in its channel', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });

  await createNativeNotifications().showNotification({ ...content, channel });

  expect(notifee.createChannel).toHaveBeenCalledWith(channel);
  expect(notifee.displayNotification.mock.lastCall).toMatchObject([{ ...content, android: { channelId: 'reports' } }]);
});

it('shows nothing without the permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: 0 });

  await createNativeNotifications().showNotification({ ...content, channel });

  expect(notifee.displayNotification).not.toHaveBeenCalled();
});
