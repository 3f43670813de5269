import { type ShopInput, shopInputSchema, shopOutputSchema } from '@pleat/core/api/shop';
import { findSets } from '@pleat/core/shop/sets';
import { type Errand, errandFor, withOwnStopgaps } from '@pleat/core/shop/errand';
import { type Garment, idsOf } from '@pleat/core/stylist/garment';
import { categoriesLacking, nameLack } from '@pleat/core/stylist/missing';
import { pairsOf } from '@pleat/core/stylist/pairMap';
import { canBeWornTogether } from '@pleat/core/stylist/rules';
import { listOf, mention, say } from '@pleat/core/stylist/say';
import { type AiRequest, defineAiKind } from '../ai/kind.ts';
import { inTurns } from '../ai/inTurns.ts';
import type { Db } from '../db/database.ts';
import { ApiError, invalid } from '../http/errors.ts';
import { loadStylist } from '../stylist/wardrobe.ts';
import { cardsFor } from './cards.ts';
import { favoritesAmong } from './favorites.ts';
import { currenciesOnSale, offersFor } from './shelves.ts';

const assertSoldIn = async (db: Db, currency: string): Promise<void> => {
  const currencies = await currenciesOnSale(db);
  if (currencies.length === 0) throw new ApiError(422, 'no_catalog', say('shop.noCatalog'));
  if (currencies.includes(currency)) return;
  const message = say('shop.otherCurrency', { currency, currencies: listOf(currencies) });
  throw new ApiError(422, 'other_currency', message, { currencies });
};

/** A base piece may be in the laundry: it will be clean by the time the parcel comes. */
const errandOf = async (db: Db, { ownerId, input }: AiRequest<ShopInput>): Promise<Errand> => {
  const { basePieceIds = [], occasion, conditions } = input;
  const stylist = await loadStylist(db, ownerId);
  const base = stylist.garments(basePieceIds).filter(({ piece }) => !piece.deletedAt);
  if (base.length < basePieceIds.length) throw invalid('basePieceIds', say('leftOut.gone'));
  const clash = pairsOf(base).find(([a, b]) => !canBeWornTogether(a, b));
  if (clash) throw invalid('basePieceIds', say('shop.clash', { a: mention(clash[0]), b: mention(clash[1]) }));
  await assertSoldIn(db, stylist.profile.currency);
  return errandFor(stylist, { occasion, conditions }, base);
};

const noSet = (atHand: Garment[], currency: string): ApiError => {
  const missing = categoriesLacking(atHand);
  const message = say(missing.length > 0 ? 'shop.lacking' : 'shop.nothingToAdd', { currency, lack: nameLack(missing) });
  return new ApiError(422, 'no_set', message);
};

export const shopKind = defineAiKind({
  name: 'shop',
  queue: 'styling',
  input: shopInputSchema,
  output: shopOutputSchema,
  admit: async ({ db }, request) => {
    await errandOf(db, request);
  },
  async run({ db }, request) {
    const { ownerId, input, signal } = request;
    const asked = await errandOf(db, request);
    const { stylist } = asked.scorer;
    const { currency } = stylist.profile;
    const onSale = await offersFor(db, asked);
    const errand = withOwnStopgaps(asked, onSale);
    const { sets, cheapest } = await inTurns(findSets(errand, onSale, input.budget), signal);
    if (sets.length === 0 && cheapest === null) throw noSet([...errand.base, ...onSale], currency);

    const favorites = await favoritesAmong(db, ownerId, idsOf(sets.flatMap(({ offers }) => offers)));
    const cardOf = cardsFor(stylist);
    return {
      sets: sets.map(({ offers, ...set }) => ({
        ...set,
        products: offers.map((offer) => cardOf(offer, favorites.has(offer.id))),
      })),
      basePieceIds: idsOf(errand.base),
      budget: input.budget,
      currency,
      cheapest,
    };
  },
});
