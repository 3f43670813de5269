import { budgetSchema, catalogSchema, shopOutputSchema, type ShopInput, type ShopOutput } from '@pleat/core/api/shop';
import { limits } from '@pleat/core/limits';
import { readTypedAmount } from '@pleat/core/money/typedAmount';
import type { Piece } from '@pleat/core/records/piece';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAiRequest, type AiRequest } from './useAiRequest.ts';
import { useApi } from './useApi.ts';
import { usePieces } from './usePieces.ts';
import { useProfile } from './useRecords.ts';

export type Shopping = {
  currency: string;
  /** The currencies that the catalogue sells in, once the server has said. */
  soldIn: string[] | undefined;
  /** Its budget is as typed. */
  wish: ShopInput;
  changeWish: (changes: Partial<ShopInput>) => void;
  base: readonly Piece[];
  budgetError: string | undefined;
  request: AiRequest<ShopOutput>;
  find: (budget: string) => Promise<void>;
};

export const useShopping = (pieceId: string | undefined): Shopping => {
  const { t } = useTranslation(['shop', 'closet']);
  const api = useApi();
  const { currency } = useProfile();
  const request = useAiRequest('shop', shopOutputSchema);
  const [wish, setWish] = useState<ShopInput>({
    budget: '',
    occasion: 'casual',
    basePieceIds: pieceId ? [pieceId] : [],
  });
  const [budgetError, setBudgetError] = useState<string>();
  const base = usePieces(wish.basePieceIds ?? []);
  const catalog = useQuery({
    queryKey: ['/shop/catalog'],
    queryFn: ({ signal }) => api.get('/shop/catalog', catalogSchema, { signal }),
  });

  const find = async (budget: string): Promise<void> => {
    setWish({ ...wish, budget });
    const read = readTypedAmount(budget, currency);
    if (read.kind === 'amount' && budgetSchema.safeParse(read.amount).success) {
      Keyboard.dismiss();
      await request.ask({ ...wish, budget: read.amount, basePieceIds: base.map(({ id }) => id) });
    } else if (read.kind === 'ambiguous') {
      setBudgetError(t('closet:price.ambiguous', { first: read.readings[0], second: read.readings[1] }));
    } else if (read.kind === 'tooManyDecimals') setBudgetError(t('closet:price.tooManyDecimals', { currency }));
    else if (read.kind === 'otherCurrency') setBudgetError(t('budget.otherCurrency', { currency }));
    else setBudgetError(t('budget.invalid', { most: limits.budget }));
  };

  const changeWish = (changes: Partial<ShopInput>): void => {
    setWish({ ...wish, ...changes });
    if ('budget' in changes) setBudgetError(undefined);
    request.reset();
  };

  return { currency, soldIn: catalog.data?.currencies, wish, changeWish, base, budgetError, request, find };
};
