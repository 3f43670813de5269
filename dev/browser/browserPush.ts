import type { Push } from '@pleat/app/src/services/device/Device.ts';
import { pushTokenKey } from './storageKeys.ts';

/** Grants permission whenever asked. A `notificationtap` event on the window, with a path as its detail, is a tap. */
export const browserPush: Push = {
  address: (ask) => {
    if (ask && !localStorage.getItem(pushTokenKey)) localStorage.setItem(pushTokenKey, crypto.randomUUID());
    const token = localStorage.getItem(pushTokenKey);
    return Promise.resolve(token ? { platform: 'android', token } : null);
  },
  onOpen: (listener) => {
    const open = (event: Event): void => listener((event as CustomEvent<string>).detail);
    window.addEventListener('notificationtap', open);
    return () => window.removeEventListener('notificationtap', open);
  },
};
