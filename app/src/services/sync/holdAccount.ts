import { focusManager, onlineManager } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import type { Services } from '../services.ts';
import { takeTurns } from '../storage/inTurn.ts';
import type { LocalStore } from '../storage/LocalStore.ts';
import { openSqliteStore } from '../storage/sqliteStore.ts';
import { type Account, loadAccount } from './account.ts';
import { carriedOver } from './carryOver.ts';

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

const withStore = async <T>(
  { device }: Services,
  userId: string,
  work: (store: LocalStore) => Promise<T>,
): Promise<T> => {
  const store = await openSqliteStore(await device.openDatabase(databaseName(userId)));
  return work(store).finally(store.close);
};

/** Gives the account as `work` left it, with its database closed. */
const visitAccount = (
  services: Services,
  userId: string,
  work: (account: Account) => Promise<void> | void,
): Promise<Account> =>
  withStore(services, userId, async (store) => {
    const { device, api } = services;
    const account = await loadAccount({ store, api, device, phoneTime: Date.now, isAwake });
    await work(account);
    await account.stop();
    return account;
  });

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

const clear = async (services: Services, userId: string, evenUnsent: boolean): Promise<void> => {
  const { device } = services;
  await Promise.all([device.images.clear(), device.archives.clear()]);
  const account = await visitAccount(services, userId, noop);
  if (!evenUnsent && account.unsentCount() > 0) return;
  await Promise.all(account.photos.addresses().map((address) => device.photos.remove(address)));
  await device.deleteDatabase(databaseName(userId));
};

/** Takes a member's data off the phone, unless some of it exists nowhere else. It waits until the account is released. */
export const clearAccount = (services: Services, userId: string, { evenUnsent = false } = {}): Promise<void> =>
  inTurn(() => clear(services, userId, evenUnsent));

/**
 * The same address has signed in as a new account, as it does when the server was restored to before the member joined.
 * This phone may then hold the only copy of their wardrobe. The new account opens once they have decided about it.
 */
export const succeedAccount = (
  services: Services,
  { from, to }: { from: string; to: string },
  startsAfresh: () => Promise<boolean>,
): Promise<void> =>
  inTurn(async () => {
    const earlier = await withStore(services, from, (store) => store.load());
    const hasWardrobe = earlier.queue.length > 0 || earlier.rows.some(({ type }) => type !== 'profile');
    if (!hasWardrobe || (await startsAfresh())) return clear(services, from, true);
    await withStore(services, to, (store) => store.commit(carriedOver(earlier, from, to)));
    await services.device.deleteDatabase(databaseName(from));
  });
