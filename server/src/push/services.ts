import { readFileSync } from 'node:fs';
import type { PushAddress } from '@pleat/core/api/push';
import type { Settings } from '../settings.ts';
import { apnsSender } from './apns.ts';
import { fcmSender, serviceAccountSchema } from './fcm.ts';
import type { PushSender } from './sender.ts';
import { apnsSettingsSchema, fcmSettingsSchema } from './settings.ts';

export type PushServices = { push: Partial<Record<PushAddress['platform'], PushSender>> };

export const pushServices = (settings: Settings): PushServices => {
  const apns = apnsSettingsSchema.safeParse(settings).data;
  const fcm = fcmSettingsSchema.safeParse(settings).data;
  return {
    push: {
      ios:
        apns &&
        apnsSender(apns.APNS_TOPIC, {
          address: apns.APNS_HOST,
          token: { key: apns.APNS_KEY_FILE, keyId: apns.APNS_KEY_ID, teamId: apns.APNS_TEAM_ID },
        }),
      android:
        fcm &&
        fcmSender(
          fcm.FCM_URL,
          serviceAccountSchema.parse(JSON.parse(readFileSync(fcm.FCM_SERVICE_ACCOUNT_FILE, 'utf8'))),
        ),
    },
  };
};
