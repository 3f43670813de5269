import { useStore } from 'zustand';
import { useTranslation } from 'react-i18next';
import type { NotSaved } from '../services/sync/queue.ts';
import { confirm, toast } from '../stores/overlays.ts';
import { useAccount } from './useAccount.ts';
import { useShownFailure } from './useShownFailure.ts';

interface NotSavedList {
  items: NotSaved[];
  retry: (item: NotSaved) => Promise<void>;
  discard: (item: NotSaved) => Promise<void>;
}

export const useNotSaved = (): NotSavedList => {
  const { t } = useTranslation('sync');
  const account = useAccount();
  const showingFailure = useShownFailure();

  return {
    items: useStore(account.status, ({ notSaved }) => notSaved),
    retry: async ({ id }) => {
      await showingFailure(account.retry(id));
      const { notSaved, unreachable } = account.status.getState();
      if (notSaved.some((item) => item.id === id)) toast(t('notSaved.refusedAgain'));
      else toast(t(unreachable ? 'notSaved.queued' : 'notSaved.saved'));
    },
    discard: async ({ id, entries }) => {
      const agreed = await confirm({
        title: t('notSaved.discardTitle', { count: entries.length }),
        message: t('notSaved.discardMessage'),
        confirmLabel: t('notSaved.discard'),
        danger: true,
      });
      if (agreed) await showingFailure(account.discard(id));
    },
  };
};
