import { userSchema, type User } from '@pleat/core/api/auth';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../services/api/ApiError.ts';
import type { Device } from '../services/device/Device.ts';

const savedSchema = z.object({
  /** An expired session keeps its member, whose database and queue wait on the phone for the next sign-in. */
  status: z.enum(['signedOut', 'signedIn', 'expired', 'suspended', 'deleted']),
  user: userSchema.optional(),
  token: z.string().optional(),
  /** Tokens that were signed out of and that the server has yet to revoke. */
  unrevoked: z.array(z.string()).default([]),
  /** Deleted accounts that have yet to be taken off the phone. */
  unerased: z.array(z.string()).default([]),
  /** The same address has signed in as a new account, and has yet to decide about its earlier wardrobe. */
  succession: z.object({ from: z.string(), to: z.string() }).optional(),
});
type Saved = z.infer<typeof savedSchema>;

export interface SessionState extends Saved {
  restored: boolean;
  restore: () => Promise<void>;
  signIn: (token: string, user: User, status?: 'signedIn' | 'suspended') => Promise<void>;
  signOut: () => Promise<void>;
  markRevoked: (token: string) => Promise<void>;
  markErased: (userId: string) => Promise<void>;
  markSucceeded: () => Promise<void>;
  noteDeletion: (token: string | undefined) => void;
  noteRefusal: (error: ApiError, token: string | undefined) => void;
}

export type SessionStore = StoreApi<SessionState>;

export const createSessionStore = ({ vault, reportError }: Pick<Device, 'vault' | 'reportError'>): SessionStore =>
  createStore<SessionState>((set, get) => {
    const save = (change: Partial<Saved>): Promise<void> => {
      set(change);
      return vault.write(JSON.stringify(savedSchema.parse(get())));
    };

    return {
      status: 'signedOut',
      unrevoked: [],
      unerased: [],
      restored: false,
      restore: async () => {
        try {
          const secret = await vault.read();
          if (secret !== null) set(savedSchema.parse(JSON.parse(secret)));
        } catch (error) {
          // Signing in again opens the same database, so an unreadable vault loses nothing.
          reportError(error);
        }
        set({ restored: true });
      },
      signIn: (token, user, status = 'signedIn') => {
        const earlier = get().user;
        const succeeds = !!earlier?.email && earlier.email === user.email && earlier.id !== user.id;
        return save({ status, token, user, ...(succeeds && { succession: { from: earlier.id, to: user.id } }) });
      },
      signOut: () => {
        const { token, unrevoked } = get();
        return save({
          status: 'signedOut',
          token: undefined,
          user: undefined,
          unrevoked: token === undefined ? unrevoked : [...unrevoked, token],
        });
      },
      markRevoked: (token) => save({ unrevoked: get().unrevoked.filter((other) => other !== token) }),
      markErased: (userId) => save({ unerased: get().unerased.filter((other) => other !== userId) }),
      markSucceeded: () => save({ succession: undefined }),
      noteDeletion: (token) => {
        const { user, unerased } = get();
        if (!user || token !== get().token) return;
        save({ status: 'deleted', token: undefined, user: undefined, unerased: [...unerased, user.id] }).catch(
          reportError,
        );
      },
      noteRefusal: (error, token) => {
        // A late answer to an earlier session says nothing about this one.
        if (token === undefined || token !== get().token) return;
        if (error.code === 'account_deleted') get().noteDeletion(token);
        else if (error.status === 401) save({ status: 'expired', token: undefined }).catch(reportError);
        else if (error.code === 'suspended') save({ status: 'suspended' }).catch(reportError);
      },
    };
  });
