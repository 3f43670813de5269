import { omit } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** What the socket has said of who is typing and how far each has read, by `presenceKey`. */
export interface Presence {
  typing: StoreApi<Record<string, true | undefined>>;
  readSeqs: StoreApi<Record<string, number | undefined>>;
  setTyping: (key: string, typing: boolean) => void;
}

export const typingRepeatMs = 2500;

export const presenceKey = (conversationId: string, userId: string): string => `${conversationId}/${userId}`;

export const createPresence = (): Presence => {
  const typing: Presence['typing'] = createStore(() => ({}));
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  const setTyping = (key: string, active: boolean): void => {
    clearTimeout(timers.get(key));
    if (active)
      timers.set(
        key,
        setTimeout(() => setTyping(key, false), typingRepeatMs * 2),
      );
    typing.setState((all) => (active ? { ...all, [key]: true } : omit(all, [key])), true);
  };
  return { typing, readSeqs: createStore(() => ({})), setTyping };
};
