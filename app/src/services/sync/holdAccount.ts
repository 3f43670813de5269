import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { Services } from '../services.ts';
import { takeTurns } from '../storage/inTurn.ts';
import { openSqliteStore } from '../storage/sqliteStore.ts';
import { type Account, loadAccount } from './account.ts';

/** A database is opened only once the one before it has been closed, however fast members come and go. */
const inTurn = takeTurns();

export const isAwake = (): boolean => onlineManager.isOnline() && focusManager.isFocused();

const syncUntil = async (account: Account, released: Promise<void>): Promise<void> => {
  const wake = (awake: boolean): void => {
    if (awake) account.wake();
  };
  const subscriptions = [onlineManager.subscribe(wake), focusManager.subscribe(wake)];
  account.startSyncing();
  await released;
  for (const unsubscribe of subscriptions) unsubscribe();
};

const databaseName = (userId: string): string => `pleat-${userId}.db`;

/** Gives the account as `work` left it, with its database closed. */
const visitAccount = async (
  { device, api }: Services,
  userId: string,
  work: (account: Account) => Promise<void> | void,
): Promise<Account> => {
  const store = await openSqliteStore(await device.openDatabase(databaseName(userId)));
  try {
    const account = await loadAccount({ store, api, device, phoneTime: Date.now, isAwake });
    await work(account);
    await account.stop();
    return account;
  } finally {
    await store.close();
  }
};

/** Keeps a member's account open and in sync until `released`. */
export const holdAccount = (
  services: Services,
  userId: string,
  onOpen: (account: Account) => void,
  released: Promise<void>,
): Promise<void> =>
  inTurn(async () => {
    await visitAccount(services, userId, (account) => {
      onOpen(account);
      return syncUntil(account, released);
    });
  });

/** Takes a member's data off the phone, unless some of it exists nowhere else. It waits until the account is released. */
export const clearAccount = (services: Services, userId: string, { evenUnsent = false } = {}): Promise<void> =>
  inTurn(async () => {
    const { device } = services;
    await Promise.all([device.images.clear(), device.archives.clear()]);
    const account = await visitAccount(services, userId, noop);
    if (!evenUnsent && account.unsentCount() > 0) return;
    await Promise.all(account.photos.addresses().map((address) => device.photos.remove(address)));
    await device.deleteDatabase(databaseName(userId));
  });
