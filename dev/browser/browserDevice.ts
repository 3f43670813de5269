import { authorize } from '@pleat/app/src/services/device/authorize.ts';
import { cropPhoto } from '@pleat/app/src/services/device/cropPhoto.ts';
import type { Device } from '@pleat/app/src/services/device/Device.ts';
import { localeHints } from '@pleat/app/src/services/device/localeHints.ts';
import { interruptedPhotos, pickPhotos } from '@pleat/app/src/services/device/pickPhotos.ts';
import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { browserArchives } from './browserArchives.ts';
import { browserImages, browserPhotos, saveImage } from './browserFiles.ts';
import { browserPush } from './browserPush.ts';
import { apiUrlKey, cameraDeniedKey, sessionKey } from './storageKeys.ts';

/** `?api=` names the server once and is remembered, so one build serves any server. */
const takeApiUrl = (): string => {
  const address = new URL(location.href);
  const given = address.searchParams.get('api');
  if (given) {
    localStorage.setItem(apiUrlKey, new URL(given).origin);
    address.searchParams.delete('api');
    history.replaceState(null, '', address);
  }
  return localStorage.getItem(apiUrlKey) ?? `http://${location.hostname}:4000`;
};

export const createBrowserDevice = (): Device => {
  const apiUrl = takeApiUrl();
  return {
    apiUrl,
    linkPrefixes: [location.origin],
    legalPages: [],
    vault: {
      read: () => Promise.resolve(localStorage.getItem(sessionKey(apiUrl))),
      write: (secret) => {
        localStorage.setItem(sessionKey(apiUrl), secret);
        return Promise.resolve();
      },
    },
    photos: browserPhotos,
    images: browserImages,
    archives: browserArchives,
    openDatabase: openDatabaseAsync,
    deleteDatabase: deleteDatabaseAsync,
    newId: () => crypto.randomUUID(),
    pickPhotos: async (request) => {
      if (request.source === 'camera' && localStorage.getItem(cameraDeniedKey)) return { status: 'denied' };
      // A file dialog, unlike a phone's gallery, lets one choose a document, and the picker then throws.
      return pickPhotos(request).catch(() => ({ status: 'picked', photos: [], unreadable: 1 }));
    },
    interruptedPhotos,
    cropPhoto,
    shareImage: saveImage,
    authorize,
    push: browserPush,
    localeHints,
    reportError: (error, tags) => console.warn('Reported:', error, tags),
  };
};
