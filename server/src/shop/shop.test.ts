import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { drawGarment } from '../../../dev/garments/drawGarment.ts';
import { listing, randomListings } from '../../../test/support/catalogs.ts';
import { seeded } from '../../../test/support/random.ts';
import { startTestServer } from '../../../test/support/testServer.ts';
import { productId, storeListings } from '../catalog/store.ts';
import { sweepProductPictures } from './pictures.ts';
import { favoriteProducts, productPictures } from './tables.ts';

const downloadPicture = vi.fn((_url: string) => drawGarment({ subcategory: 't-shirt', colors: ['white'] }, 32));
const server = await startTestServer({ services: { downloadPicture } });
afterAll(() => server.stop());

const tee = listing('White T-shirt', 'top', '19.90', { subcategory: 't-shirt', colors: ['white'] });
const jeans = listing('Blue jeans', 'bottom', '40.05', { subcategory: 'jeans', colors: ['blue'] });
const sneakers = listing('White sneakers', 'shoes', '40.05', { subcategory: 'sneakers', colors: ['white'] });
const sell = (...listings) => storeListings(server.db, listings, ['test']);
beforeEach(async () => {
  downloadPicture.mockClear();
  await Promise.all([server.db.delete(productPictures), server.db.delete(favoriteProducts)]);
  await sell(tee, jeans, sneakers);
});

const shopper = async (profile = {}) => {
  const member = await server.signIn();
  const write = async (path, fields) => (await member.put(path, { ...fields, updatedAt: new Date() })).body;
  await write(`/profile/${member.user.id}`, profile);
  return {
    ...member,
    own: async (name, category) =>
      write(`/pieces/${randomUUID()}`, { name, category, imageUrl: await member.uploadPhoto() }),
    shop: (input) => member.ai('shop', { budget: '100', occasion: 'casual', ...input }),
    refusal: async (input) => (await member.post('/ai/shop', { budget: '100', occasion: 'casual', ...input })).body,
  };
};

test('a set may cost the whole budget, and a cent less names the cheapest', async () => {
  const ana = await shopper();
  expect((await ana.shop({ budget: 100 })).output.sets).toMatchObject([
    {
      total: '100.00',
      products: [{ title: tee.title, tryOnEligible: true }, { price: '40.05' }, { storeUrl: sneakers.storeUrl }],
    },
  ]);
  expect((await ana.shop({ budget: '99.99' })).output).toMatchObject({ sets: [], cheapest: '100.00' });
});

test('a large catalogue gives its true cheapest set, without avoided colours or the other range', async () => {
  const listings = [...randomListings(seeded(1), 2000)].filter(({ colors }) => colors.length > 0);
  await sell(...listings);
  const lowest = (category) =>
    Math.min(
      ...listings
        .filter((one) => one.category === category && one.wearPreference !== 'womenswear' && one.colors[0] !== 'black')
        .map(({ price }) => Number(price)),
    );
  const cheapest = (Math.min(lowest('dress'), lowest('top') + lowest('bottom')) + lowest('shoes')).toFixed(2);
  const ben = await shopper({ wearPreference: 'menswear', avoidColors: ['black'] });
  expect((await ben.shop({ budget: '1' })).output.cheapest).toBe(cheapest);
  expect((await ben.shop({ budget: cheapest })).output.sets[0].total).toBe(cheapest);
});

test('finishing pieces count their new looks, and warn of one that is owned', async () => {
  const ana = await shopper();
  const base = await ana.own('Navy sweater', 'top');
  await ana.own('Grey T-shirt', 'top');
  const owned = await ana.own('White trainers', 'shoes');
  const { sets } = (await ana.shop({ budget: '90', basePieceIds: [base.id] })).output;
  expect(sets[0].products).toMatchObject([
    { title: jeans.title, newLooks: 2, alreadyOwned: null },
    { title: sneakers.title, newLooks: 0, alreadyOwned: { id: owned.id, name: owned.name } },
  ]);
  expect((await ana.get('/shop/products?subcategory=jeans&color=blue')).body.items).toMatchObject([
    { title: jeans.title },
  ]);
});

test('where no store sells shoes, the member’s best pair for the occasion finishes the set', async () => {
  await sell(tee, jeans);
  const ana = await shopper();
  await ana.own('Grey slippers', 'shoes');
  const trainers = await ana.own('White trainers', 'shoes');
  expect((await ana.shop()).output).toMatchObject({ basePieceIds: [trainers.id], sets: [{ total: '59.95' }] });
});

test('a request that cannot be met is refused with its cause, and is free', async () => {
  const [ana, yuki] = await Promise.all([shopper(), shopper({ currency: 'JPY' })]);
  const basePieceIds = [(await ana.own('Jeans', 'bottom')).id, (await ana.own('Skirt', 'bottom')).id];
  for (const budget of ['0.99', '100000.01', '1e3', ''])
    expect(await ana.refusal({ budget })).toMatchObject({ field: 'budget' });
  expect((await ana.refusal({ basePieceIds })).message).toMatch(/jeans and the skirt can’t be worn together/);
  expect((await yuki.refusal({ basePieceIds })).message).toMatch(/not in your closet/);
  expect(await yuki.refusal({})).toMatchObject({ code: 'other_currency', currencies: ['USD'] });
  await sell(tee, jeans);
  expect((await ana.shop({})).error).toMatchObject({ code: 'no_set', message: expect.stringMatching(/needs shoes/) });
  expect((await ana.get('/health')).body.capabilities.shop).toBe('ready');
  await sell();
  expect((await ana.refusal({})).code).toBe('no_catalog');
  await expect
    .poll(async () => (await ana.get('/health')).body.capabilities.shop, { timeout: 10_000 })
    .toBe('unavailable');
  expect((await ana.get('/ai/usage')).body.used).toBe(0);
});

test('favourites outlive imports, and say what changed', async () => {
  const [ana, ben] = await Promise.all([shopper(), shopper()]);
  for (const product of [tee, tee, jeans, sneakers]) await ana.put(`/shop/favorites/${productId(product)}`);
  await ana.delete(`/shop/favorites/${productId(sneakers)}`);
  expect((await ana.shop({})).output.sets[0].products.map(({ favorite }) => favorite)).toEqual([true, true, false]);

  await sell({ ...tee, price: '15.00' }, sneakers);
  expect((await ana.get('/shop/favorites')).body.items).toMatchObject([
    { title: jeans.title, available: false, was: null },
    { title: tee.title, available: true, price: '15.00', was: { price: '19.90' } },
  ]);
  expect((await ben.get('/shop/favorites')).body.items).toEqual([]);
  expect((await ana.put(`/shop/favorites/${randomUUID()}`)).status).toBe(404);
});

test('a picture is fetched once from its catalogue address, re-encoded, and kept for a favourite', async () => {
  const ana = await shopper();
  const pictureOf = (product) => ana.get(`/shop/pictures/${productId(product)}?size=thumb`);
  const [{ body }] = await Promise.all([pictureOf(tee), pictureOf(tee)]);
  expect(await sharp(body).metadata()).toMatchObject({ format: 'webp' });
  await pictureOf(jeans);
  await ana.put(`/shop/favorites/${productId(tee)}`);
  await server.db.update(productPictures).set({ fetchedAt: sql`now() - interval '15 days'` });
  await sweepProductPictures(server.context);
  await Promise.all([pictureOf(tee), pictureOf(jeans)]);
  await sell({ ...tee, imageUrl: 'https://store.test/new.png' });
  await pictureOf(tee);
  expect(downloadPicture.mock.calls.flat()).toEqual([
    tee.imageUrl,
    jeans.imageUrl,
    jeans.imageUrl,
    'https://store.test/new.png',
  ]);
});

test('what is not a picture is never passed on, and its store is not asked again at once', async () => {
  const ana = await shopper();
  downloadPicture.mockResolvedValueOnce(Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'));
  for (const size of ['full', 'thumb']) {
    expect((await ana.get(`/shop/pictures/${productId(tee)}?size=${size}`)).body.code).toBe('no_picture');
  }
  expect(downloadPicture).toHaveBeenCalledOnce();
});
