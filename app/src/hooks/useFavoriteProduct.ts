import type { ShopProduct } from '@pleat/core/api/shop';
import { useMutation, useMutationState, useQueryClient } from '@tanstack/react-query';
import { noReply } from '../services/api/client.ts';
import { toast } from '../stores/overlays.ts';
import { useApi } from './useApi.ts';
import { useErrorMessage } from './useErrorMessage.ts';

export const favoritesPath = '/shop/favorites';

type Choice = { id: string; favorite: boolean };

/** Every card of a product shows the member's latest tap that has not failed, or else what the server said. */
export const useFavoriteProduct = (product: ShopProduct): { favorite: boolean; toggle: () => void } => {
  const api = useApi();
  const client = useQueryClient();
  const messageOf = useErrorMessage();
  const { mutate } = useMutation({
    mutationKey: [favoritesPath],
    // Taps reach the server in order, and are remembered for as long as sets found before them may be shown.
    scope: { id: favoritesPath },
    gcTime: Infinity,
    mutationFn: ({ id, favorite }: Choice) =>
      favorite ? api.put(`${favoritesPath}/${id}`, undefined, noReply) : api.delete(`${favoritesPath}/${id}`),
    onError: (error) => toast(messageOf(error)),
    // A card that loses its heart stays until the list is next opened, so that a slip can be undone.
    onSuccess: (_, { favorite }) =>
      void client.invalidateQueries({ queryKey: [favoritesPath], refetchType: favorite ? 'active' : 'none' }),
  });
  const choices = useMutationState({
    filters: {
      mutationKey: [favoritesPath],
      predicate: ({ state }) => state.status === 'pending' || state.status === 'success',
    },
    select: ({ state }) => state.variables as Choice,
  });
  const { favorite } = choices.findLast(({ id }) => id === product.id) ?? product;
  return { favorite, toggle: () => mutate({ id: product.id, favorite: !favorite }) };
};
