import { ApiError, isRefusal } from '../api/ApiError.ts';

/** Nothing is wrong with the write: it waits for the member to sign in again, or for a suspension to end. */
export const needsSession = (error: unknown): boolean =>
  error instanceof ApiError && (error.status === 401 || error.code === 'suspended');

export const isNetworkFailure = (error: unknown): boolean => error instanceof ApiError && error.kind === 'network';

/** A refusal that neither waiting nor signing in again would lift. */
export const isFinalRefusal = (error: unknown): error is ApiError & { kind: 'refused' } =>
  isRefusal(error) && !needsSession(error) && ![408, 429].includes(error.status);

/** What may be told to the crash reporter. An error's own message and details can quote what the member typed. */
export const withoutContent = (error: unknown): Error => {
  if (error instanceof ApiError) return new Error(`Sync failed: ${error.status} ${error.code}`);
  const report = new Error(`Sync failed: ${error instanceof Error ? error.name : 'unknown'}`);
  if (error instanceof Error) report.stack = error.stack?.replace(error.message, '');
  return report;
};
