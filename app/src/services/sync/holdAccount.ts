import { focusManager, onlineManager } from '@tanstack/react-query';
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
  await account.stop();
};

/**
 * Keeps a member's account open and in sync until `released`. If they have signed out by then, their data leaves
 * the phone, unless some of it exists nowhere else.
 */
export const holdAccount = (
  { device, api, session }: Services,
  userId: string,
  onOpen: (account: Account) => void,
  released: Promise<void>,
): Promise<void> =>
  inTurn(async () => {
    const name = `pleat-${userId}.db`;
    const signedOut = released.then(() => session.getState().status === 'signedOut');
    const store = await openSqliteStore(await device.openDatabase(name));
    let account: Account;
    try {
      account = await loadAccount({ store, api, device, phoneTime: Date.now, isAwake });
      onOpen(account);
      await syncUntil(account, released);
    } finally {
      await store.close();
    }

    if (!(await signedOut)) return;
    await device.images.clear();
    if (account.unsentCount() > 0) return;
    await Promise.all(account.photos.addresses().map((address) => device.photos.remove(address)));
    await device.deleteDatabase(name);
  });
