import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorSchema } from '@pleat/core/api/errors';
import manifest from '../../package.json' with { type: 'json' };
import type { App } from './app.ts';

/** Collects every route registered after it into the OpenAPI document. */
export const describeRoutes = async (app: App): Promise<void> => {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pleat', version: manifest.version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: (described) => {
      const { schema = {}, config } = described.route;
      return jsonSchemaTransform({
        ...described,
        schema: {
          ...schema,
          security: config?.access === 'public' ? [] : [{ bearer: [] }],
          response: { ...(schema.response as object | undefined), '4xx': errorSchema },
        },
      });
    },
  });
};
