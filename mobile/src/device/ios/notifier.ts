import type Notifee from '@notifee/react-native';
import type { Event, NotificationSettings } from '@notifee/react-native';
import type { Access } from '../access';
import type { Notifier } from '../notifier';

const PRESS = 1;

function accessOf(settings: NotificationSettings): Access {
  const status: number = settings.authorizationStatus;
  return status < 0 ? 'unasked' : status === 0 ? 'denied' : 'granted';
}

export const iosNotifier = (notifee: typeof Notifee): Notifier => ({
  access: () => notifee.getNotificationSettings().then(accessOf),
  requestAccess: () => notifee.requestPermission().then(accessOf),
  async show({ path, ...banner }) {
    await notifee.displayNotification({ ...banner, data: { path } });
  },
  onTap(listener) {
    function onEvent({ type, detail }: Event) {
      const path = detail.notification?.data?.path;
      if (Number(type) === PRESS && typeof path === 'string') listener(path);
    }
    notifee.onBackgroundEvent(event => Promise.resolve(onEvent(event)));
    return notifee.onForegroundEvent(onEvent);
  },
  clearAll: () => notifee.cancelAllNotifications(),
});
