import type { Provider, ProviderOptions } from '@parse/node-apn';
import { noticeSeconds, type PushSender, pushTimeoutMs } from './sender.ts';

export const apnsSender = (topic: string, options: ProviderOptions): PushSender => {
  let provider: Provider | undefined;
  return {
    send: async (token, { title, body, path }) => {
      const { default: apn } = await import('@parse/node-apn');
      provider ??= new apn.Provider({
        ...options,
        manageChannelsAddress: options.address,
        requestTimeout: pushTimeoutMs,
      });
      const expiry = Math.floor(Date.now() / 1000) + noticeSeconds;
      // expo-notifications reads a remote notification's data from its `body` key.
      const notification = new apn.Notification({
        topic,
        expiry,
        pushType: 'alert',
        alert: { title, body },
        sound: 'default',
        threadId: path,
        payload: { body: { path } },
      });

      const [failure] = (await provider.send(notification, token)).failed;
      if (!failure) return 'sent';
      if (failure.status === 410 || failure.response?.reason === 'BadDeviceToken') return 'dead';
      throw new Error(`APNs failed: ${failure.response?.reason ?? 'no answer'}`, { cause: failure.error });
    },
    close: async () => provider?.shutdown(),
  };
};
