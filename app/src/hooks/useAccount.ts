import { createContext, use } from 'react';
import type { Account } from '../services/sync/account.ts';

export const AccountContext = createContext<Account | undefined>(undefined);

export const useAccount = (): Account => {
  const account = use(AccountContext);
  if (!account) throw new Error('Render this inside AccountProvider');
  return account;
};
