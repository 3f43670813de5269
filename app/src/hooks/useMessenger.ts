import { createContext, use } from 'react';
import type { Messenger } from '../services/messages/messenger.ts';

export const MessengerContext = createContext<Messenger | undefined>(undefined);

export const useMessenger = (): Messenger => {
  const messenger = use(MessengerContext);
  if (!messenger) throw new Error('Render this inside MessengerProvider');
  return messenger;
};
