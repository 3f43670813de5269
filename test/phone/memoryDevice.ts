import { randomUUID } from 'node:crypto';
import type { Device } from '@pleat/app/src/services/device/Device.ts';
import { localeHints } from '@pleat/app/src/services/device/localeHints.ts';
import { phoneArchives } from '@pleat/app/src/services/device/phoneArchives.ts';
import { phonePhotos, shareFromPhone } from '@pleat/app/src/services/device/phoneFiles.ts';
import { phoneImages } from '@pleat/app/src/services/device/phoneImages.ts';
import { nodeDatabase } from '../support/nodeDatabase.ts';

/** The phone's own file services, over jest-expo's file system, and stand-ins for what jest-expo leaves empty. */
export const createMemoryDevice = (apiUrl: string) => {
  let secret: string | null = null;
  return {
    apiUrl,
    linkPrefixes: ['pleat://'],
    legalPages: [{ kind: 'privacy', url: 'https://pleat.test/privacy' }],
    vault: { read: async () => secret, write: async (next) => void (secret = next) },
    photos: phonePhotos,
    images: phoneImages,
    archives: phoneArchives,
    openDatabase: async () => nodeDatabase(),
    deleteDatabase: async () => {},
    newId: randomUUID,
    pickPhotos: jest.fn(),
    interruptedPhotos: async () => [],
    cropPhoto: async (uri) => uri,
    shareImage: shareFromPhone,
    authorize: async () => null,
    push: { address: async () => null, onOpen: () => () => {} },
    localeHints,
    reportError: jest.fn(),
  } satisfies Device;
};
