import type { Notice } from '@pleat/core/api/push';

export type PushSender = {
  /** `dead` means that the token will never work again. Any other failure throws. */
  send: (token: string, notice: Notice) => Promise<'sent' | 'dead'>;
  close?: () => Promise<void>;
};

export const pushTimeoutMs = 10_000;

/** A phone that is off for longer than this gets no stale notification. */
export const noticeSeconds = 4 * 3600;
