import { createStore, type StoreApi } from 'zustand/vanilla';
import { takeTurns } from '../storage/inTurn.ts';
import type { LocalStore, UnsentMessage } from '../storage/LocalStore.ts';

export type MessageDraft = Omit<UnsentMessage, 'position' | 'clientId' | 'refusal'>;

/** The messages that the server has not confirmed, oldest first. Each change is on disk before it is on screen. */
export interface Outbox {
  unsent: StoreApi<readonly UnsentMessage[]>;
  add: (draft: MessageDraft) => Promise<void>;
  refuse: (clientId: string, reason: string) => Promise<void>;
  /** Puts a refused message back at the end of the line. */
  retry: (clientId: string) => Promise<void>;
  remove: (clientId: string) => Promise<void>;
}

export const createOutbox = (store: LocalStore, stored: UnsentMessage[], newId: () => string): Outbox => {
  const unsent = createStore<readonly UnsentMessage[]>(() => [...stored].sort((a, b) => a.position - b.position));
  const inTurn = takeTurns();
  const others = (clientId: string): UnsentMessage[] =>
    unsent.getState().filter((other) => other.clientId !== clientId);

  const append = async (message: Omit<UnsentMessage, 'position'>): Promise<void> => {
    const placed = { ...message, position: (unsent.getState().at(-1)?.position ?? 0) + 1 };
    await store.commit({ outbox: [placed] });
    unsent.setState([...others(message.clientId), placed], true);
  };

  const change = (clientId: string, work: (message: UnsentMessage) => Promise<void>): Promise<void> =>
    inTurn(() => {
      const message = unsent.getState().find((other) => other.clientId === clientId);
      return message && work(message);
    });

  return {
    unsent,
    add: (draft) => inTurn(() => append({ ...draft, clientId: newId() })),
    refuse: (clientId, refusal) =>
      change(clientId, async (message) => {
        const refused = { ...message, refusal };
        await store.commit({ outbox: [refused] });
        unsent.setState((all) => all.map((other) => (other === message ? refused : other)), true);
      }),
    retry: (clientId) => change(clientId, (message) => append({ ...message, refusal: undefined })),
    remove: (clientId) =>
      change(clientId, async () => {
        await store.commit({ dropMessages: [clientId] });
        unsent.setState(others(clientId), true);
      }),
  };
};
