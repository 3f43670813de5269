import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';
import { authorize } from './authorize.ts';
import { startCrashReports } from './crashReports.ts';
import type { Device } from './Device.ts';
import { localeHints } from './localeHints.ts';
import { phonePhotos, shareFromPhone } from './phoneFiles.ts';
import { phoneImages } from './phoneImages.ts';
import { createPhonePush } from './phonePush.ts';
import { pickPhotos } from './pickPhotos.ts';

const settingsSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: "Set EXPO_PUBLIC_API_URL to the address of Pleat's server" })
    .transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
});

const vaultKey = 'session';
// The token stays out of backups, so restoring one onto another phone does not sign that phone in.
const vaultOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const createPhoneDevice = (settings: { apiUrl: unknown; sentryDsn: unknown }): Device => {
  const { apiUrl, sentryDsn } = settingsSchema.parse(settings);
  return {
    apiUrl,
    linkPrefixes: [createURL('/')],
    vault: {
      read: () => SecureStore.getItemAsync(vaultKey, vaultOptions),
      write: (secret) => SecureStore.setItemAsync(vaultKey, secret, vaultOptions),
    },
    photos: phonePhotos,
    images: phoneImages,
    openDatabase: openDatabaseAsync,
    deleteDatabase: deleteDatabaseAsync,
    newId: randomUUID,
    pickPhotos,
    shareImage: shareFromPhone,
    authorize,
    push: createPhonePush(),
    localeHints,
    reportError: startCrashReports(sentryDsn),
  };
};
