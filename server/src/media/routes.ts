import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { mediaPurposes, mediaSizes, reclaimedSchema, reclaimSchema, storedImageSchema } from '@pleat/core/api/media';
import { limits } from '@pleat/core/limits';
import { assertMayChange, imageSeenBy } from '../access/gate.ts';
import type { Context } from '../context.ts';
import type { App } from '../http/app.ts';
import { ApiError, invalid } from '../http/errors.ts';
import { type RateLimit, spend } from '../http/rateLimit.ts';
import { idParams, noContent } from '../http/schemas.ts';
import { eraseImage, findImage, readImageFile, storeImage } from './images.ts';
import { reclaimImages } from './reclaim.ts';
import type { MediaRow } from './tables.ts';

const uploads: RateLimit = {
  name: 'upload',
  points: 3000,
  seconds: 3600,
  message: 'You can upload 3,000 photos an hour.',
};

const receiveFile = async (request: FastifyRequest): Promise<Buffer> => {
  const part = await request.file().catch(() => undefined);
  const file = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated)
    throw new ApiError(413, 'too_large', `A photo can be ${limits.photoBytes / 2 ** 20} MB at most.`);
  if (!file) throw invalid('file', 'Send one photo as the part "file" of a multipart form.');
  return file;
};

/** An image never changes, but a grant can end, so other people's caches must ask each time. */
const caching = (image: MediaRow, memberId: string): string => {
  if (image.purpose === 'tryon') return 'private, no-store';
  return image.ownerId === memberId ? 'private, max-age=31536000, immutable' : 'private, no-cache';
};

export const mediaRoutes = async (app: App, context: Context): Promise<void> => {
  await app.register(multipart, { limits: { fileSize: limits.photoBytes, files: 1, fields: 10, fieldSize: 1000 } });

  app.post(
    '/media',
    {
      schema: {
        description: 'Takes one photo, as the part `file` of a multipart form.',
        querystring: z.object({ purpose: z.enum(mediaPurposes).default('general') }),
        response: { 200: storedImageSchema },
      },
    },
    async (request) => {
      await spend(context, uploads, request.member.id);
      return storeImage(context, request.member.id, await receiveFile(request), request.query.purpose);
    },
  );

  app.post(
    '/media/reclaim',
    { schema: { body: reclaimSchema, response: { 200: reclaimedSchema } } },
    async ({ member, body }) => {
      await spend(context, uploads, member.id);
      return { missing: await reclaimImages(context, member.id, body.images) };
    },
  );

  app.get(
    '/media/:id',
    { schema: { params: idParams, querystring: z.object({ size: z.enum(mediaSizes).default('full') }) } },
    async ({ member, params, query, headers }, reply) => {
      const image = await imageSeenBy(context, member, params.id);
      const etag = `"${image.id}-${query.size}"`;
      const file = headers['if-none-match'] === etag ? undefined : await readImageFile(context, image.id, query.size);
      reply.headers({ etag, vary: 'authorization', 'cache-control': caching(image, member.id) });
      return file ? reply.type('image/webp').send(file) : reply.code(304).send();
    },
  );

  app.delete(
    '/media/:id',
    { config: { access: 'evenSuspended' }, schema: { params: idParams, response: noContent } },
    async ({ member, params }, reply) => {
      const image = await findImage(context.db, params.id);
      if (image) {
        assertMayChange(member.id, image);
        await eraseImage(context, image);
      }
      return reply.code(204).send();
    },
  );
};
