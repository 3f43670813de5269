import { attempt } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { createURL } from 'expo-linking';
import * as SecureStore from 'expo-secure-store';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { z } from 'zod';
import { authorize } from './authorize.ts';
import { startCrashReports } from './crashReports.ts';
import { cropPhoto } from './cropPhoto.ts';
import type { Device } from './Device.ts';
import { localeHints } from './localeHints.ts';
import { phoneArchives } from './phoneArchives.ts';
import { clearScratchPhotos, phonePhotos, shareFromPhone } from './phoneFiles.ts';
import { phoneImages } from './phoneImages.ts';
import { createPhonePush } from './phonePush.ts';
import { interruptedPhotos, pickPhotos } from './pickPhotos.ts';

const page = (setting: string): z.ZodType<string> =>
  z
    .url({ protocol: /^https$/, error: `${setting} must be an https address` })
    .or(z.literal(''))
    .default('');

const settingsSchema = z.object({
  apiUrl: z
    .url({ protocol: /^https?$/, error: "Set EXPO_PUBLIC_API_URL to the address of Pleat's server" })
    .transform((url) => url.replace(/\/+$/, '')),
  sentryDsn: z.string().optional(),
  terms: page('EXPO_PUBLIC_TERMS_URL'),
  privacy: page('EXPO_PUBLIC_PRIVACY_URL'),
});

const cameraVisitMs = 3_600_000;

const vaultKey = 'session';
// The token stays out of backups, so restoring one onto another phone does not sign that phone in.
const vaultOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const createPhoneDevice = (settings: Record<keyof typeof settingsSchema.shape, unknown>): Device => {
  const { apiUrl, sentryDsn, ...pages } = settingsSchema.parse(settings);
  // If Android ended the app while the camera was open, this launch is the camera handing back its photo.
  attempt(() => clearScratchPhotos(Date.now() - cameraVisitMs));
  return {
    apiUrl,
    linkPrefixes: [createURL('/')],
    legalPages: (['terms', 'privacy'] as const).map((kind) => ({ kind, url: pages[kind] })).filter(({ url }) => url),
    vault: {
      read: () => SecureStore.getItemAsync(vaultKey, vaultOptions),
      write: (secret) => SecureStore.setItemAsync(vaultKey, secret, vaultOptions),
    },
    photos: phonePhotos,
    images: phoneImages,
    archives: phoneArchives,
    openDatabase: openDatabaseAsync,
    deleteDatabase: deleteDatabaseAsync,
    newId: randomUUID,
    pickPhotos,
    interruptedPhotos,
    cropPhoto,
    shareImage: shareFromPhone,
    authorize,
    push: createPhonePush(),
    localeHints,
    reportError: startCrashReports(sentryDsn),
  };
};
