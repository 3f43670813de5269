import { shallow } from 'zustand/shallow';
import type { Account } from '../services/sync/account.ts';
import { useAccount } from './useAccount.ts';

type Answers = Map<unknown, { from: object; answer: unknown }>;

// Held by the account, so that nothing of a member's stays in memory after they sign out.
const kept = new WeakMap<Account, Answers>();

const derived = <From extends object, Answer>(account: Account, derive: (from: From) => Answer, from: From): Answer => {
  const answers = kept.get(account) ?? (new Map() as Answers);
  const last = answers.get(derive);
  if (last && shallow(last.from, from)) return last.answer as Answer;
  const answer = derive(from);
  kept.set(account, answers.set(derive, { from, answer }));
  return answer;
};

/**
 * Like `useMemo`, but every screen shares the last answer, until a field of `from` is another.
 * `derive` must be declared outside the component.
 */
export const useDerived = <From extends object, Answer>(derive: (from: From) => Answer, from: From): Answer =>
  derived(useAccount(), derive, from);
