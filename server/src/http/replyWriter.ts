import { once } from 'es-toolkit';
import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/**
 * Checks a reply and drops what its schema does not name. The type provider's own serializer runs schemas backwards,
 * which takes two passes that Zod cannot compile.
 */
export const replyWriter: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  const compiled = once(() => z.compile(schema));
  return (reply) => JSON.stringify(compiled().parse(reply));
};
