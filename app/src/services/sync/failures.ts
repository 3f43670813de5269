import { reportable } from '@pleat/core/crashes';
import { wentBackCode } from '@pleat/core/sync/seen';
import { ApiError, isRefusal } from '../api/ApiError.ts';

/** Nothing is wrong with the write: it waits for the member to sign in again, or for a suspension to end. */
export const needsSession = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 401 || error.code === 'suspended');

export const isNetworkFailure = (error: unknown): boolean => error instanceof ApiError && error.kind === 'network';

/** The server has forgotten something that it told this phone, as after restoring a backup. */
export const wentBack = (error: unknown): boolean => error instanceof ApiError && error.code === wentBackCode;

/** A refusal that neither waiting nor signing in again would lift. */
export const isFinalRefusal = (error: unknown): error is ApiError & { kind: 'refused' } =>
  isRefusal(error) && !needsSession(error) && !wentBack(error) && ![408, 429].includes(error.status);

export const withoutContent = (error: unknown): Error => reportable(error, 'Sync failed');
