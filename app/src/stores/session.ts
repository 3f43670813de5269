import { userSchema, type User } from '@pleat/core/api/auth';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ApiError } from '../services/api/ApiError.ts';
import type { Device } from '../services/device/Device.ts';

const savedSchema = z.object({
  /** An expired session keeps its member, whose database and queue wait on the phone for the next sign-in. */
  status: z.enum(['signedOut', 'signedIn', 'expired', 'suspended']),
  user: userSchema.optional(),
  token: z.string().optional(),
  /** Tokens that were signed out of and that the server has yet to revoke. */
  unrevoked: z.array(z.string()).default([]),
});
type Saved = z.infer<typeof savedSchema>;

export interface SessionState extends Saved {
  restored: boolean;
  restore: () => Promise<void>;
  signIn: (token: string, user: User) => Promise<void>;
  signOut: () => Promise<void>;
  markRevoked: (token: string) => Promise<void>;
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
      signIn: (token, user) => save({ status: 'signedIn', token, user }),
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
      noteRefusal: (error, token) => {
        // A late answer to an earlier session says nothing about this one.
        if (token === undefined || token !== get().token) return;
        if (error.status === 401) save({ status: 'expired', token: undefined }).catch(reportError);
        else if (error.code === 'suspended') save({ status: 'suspended' }).catch(reportError);
      },
    };
  });
