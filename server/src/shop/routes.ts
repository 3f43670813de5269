import { z } from 'zod';
import { mediaSizes } from '@pleat/core/api/media';
import { pageQuery } from '@pleat/core/api/pages';
import { catalogSchema, favoritePageSchema, productPageSchema, productQuery } from '@pleat/core/api/shop';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { addFavorite, listFavorites, removeFavorite } from './favorites.ts';
import { productsForGap } from './gaps.ts';
import { productWithPicture } from './pictures.ts';
import { currenciesOnSale } from './shelves.ts';

export const shopRoutes = (app: App, context: Context): void => {
  const { db } = context;

  app.get('/shop/catalog', { schema: { response: { 200: catalogSchema } } }, async () => ({
    currencies: await currenciesOnSale(db),
  }));

  app.get(
    '/shop/products',
    { schema: { querystring: productQuery, response: { 200: productPageSchema } } },
    async ({ member, query }) => ({ items: await productsForGap(db, member.id, query), nextCursor: null }),
  );

  app.get(
    '/shop/favorites',
    { schema: { querystring: pageQuery, response: { 200: favoritePageSchema } } },
    ({ member, query }) => listFavorites(db, member.id, query),
  );

  app.put(
    '/shop/favorites/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ member, params }, reply) => {
      await addFavorite(db, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/shop/favorites/:id',
    { schema: { params: idParams, response: noContent } },
    async ({ member, params }, reply) => {
      await removeFavorite(db, member.id, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/shop/pictures/:id',
    { schema: { params: idParams, querystring: z.object({ size: z.enum(mediaSizes).default('full') }) } },
    async ({ params, query }, reply) => {
      const { picture } = await productWithPicture(context, params.id, query.size);
      return reply.header('cache-control', 'private, max-age=86400').type('image/webp').send(picture);
    },
  );
};
