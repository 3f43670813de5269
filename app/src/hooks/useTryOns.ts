import { tryOnPageSchema, tryOnSchema, tryOnsDeletedAtOnce, type TryOn } from '@pleat/core/api/tryOn';
import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { chunk, noop } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { noReply } from '../services/api/client.ts';
import { confirm, toast } from '../stores/overlays.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';
import { usePagedQuery, type PagedQuery } from './usePagedQuery.ts';
import { useProfile } from './useRecords.ts';

const path = '/try-ons';

/** The member's history, or the part of it that is saved to one outfit. */
export const useTryOns = (outfitId?: string): PagedQuery<TryOn> => {
  const { tryOnPhotoUrl } = useProfile();
  const query = usePagedQuery(path, tryOnPageSchema, { outfitId });
  // A photo's results leave the screen with it, also while its deletion still waits to be sent.
  return query.data ? { ...query, data: query.data.filter(({ photoUrl }) => photoUrl === tryOnPhotoUrl) } : query;
};

export const useTryOn = (id: string): UseQueryResult<TryOn> => {
  const api = useApi();
  return useQuery({
    queryKey: [path, id],
    queryFn: ({ signal }) => api.get(`${path}/${encodeURIComponent(id)}`, tryOnSchema, { signal }),
  });
};

export const useReloadTryOns = (): (() => Promise<void>) => {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: [path] });
};

/** Asks first. A failure is shown. */
export const useTryOnDeletion = (): ((tryOns: readonly TryOn[], onDeleted: () => void) => Promise<void>) => {
  const { t } = useTranslation(['tryOn', 'common']);
  const api = useApi();
  const messageOf = useErrorMessage();
  const reload = useReloadTryOns();
  const { mutateAsync } = useMutation({
    mutationFn: async (all: string[]) => {
      for (const ids of chunk(all, tryOnsDeletedAtOnce)) await api.post(`${path}/delete`, { ids }, noReply);
    },
    onError: (error) => toast(messageOf(error)),
    onSettled: () => void reload(),
  });

  return async (tryOns, onDeleted) => {
    const count = tryOns.length;
    const agreed = await confirm({
      title: t('delete.title', { count }),
      message: t('delete.message', { count }),
      confirmLabel: t('common:delete'),
      danger: true,
    });
    if (agreed) await mutateAsync(tryOns.map(({ id }) => id)).then(onDeleted, noop);
  };
};
