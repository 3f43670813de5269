import { noticeSchema, pushAddressSchema } from '@pleat/core/api/push';
import { isRunningInExpoGo } from 'expo';
import type { NotificationResponse } from 'expo-notifications';
import type { Push } from './Device.ts';

const tapSchema = noticeSchema.pick({ path: true });

export const createPhonePush = (): Push => {
  // Expo Go cannot take Pleat's notifications, and on Android merely loading the library there fails.
  const library = isRunningInExpoGo() ? undefined : import('expo-notifications');

  return {
    address: async (ask) => {
      const notifications = await library;
      if (!notifications) return null;
      // Android shows its permission prompt only once a channel exists.
      await notifications.setNotificationChannelAsync('default', {
        name: 'Pleat',
        importance: notifications.AndroidImportance.DEFAULT,
      });
      const { granted } = await (ask ? notifications.requestPermissionsAsync() : notifications.getPermissionsAsync());
      if (!granted) return null;
      const device: { type: string; data: unknown } = await notifications.getDevicePushTokenAsync();
      return pushAddressSchema.parse({ platform: device.type, token: device.data });
    },

    onOpen: (listener) => {
      const subscription = library?.then((notifications) => {
        const open = (response: NotificationResponse | null): void => {
          const tap = tapSchema.safeParse(response?.notification.request.content.data).data;
          if (!tap) return;
          notifications.clearLastNotificationResponse();
          listener(tap.path);
        };
        open(notifications.getLastNotificationResponse());
        return notifications.addNotificationResponseReceivedListener(open);
      });
      return () => void subscription?.then((listening) => listening.remove());
    },
  };
};
