import { limits } from '@pleat/core/limits';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, invalid } from './errors.ts';

const refusalFor = (error: FastifyError): ApiError | undefined => {
  if (error instanceof ApiError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || String(error.validationContext);
    return invalid(field, `${field}: ${issue.message ?? 'Invalid'}`);
  }
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'too_large', `A request can be ${limits.jsonBytes / 2 ** 20} MB at most.`);
  }
  if (error.statusCode === 400) return invalid('body', error.message);
  if (error.statusCode && error.statusCode < 500) return new ApiError(error.statusCode, 'bad_request', error.message);
  return undefined;
};

export const handleError = (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
  let refusal = refusalFor(error);
  if (!refusal) {
    request.log.error({ err: error, route: `${request.method} ${request.routeOptions.url ?? ''}` }, 'A request failed');
    refusal = new ApiError(500, 'server_error', 'Something went wrong on our side. Please try again.');
  }
  const { resetAt } = refusal.reply;
  if (resetAt) reply.header('retry-after', Math.max(1, Math.ceil((Date.parse(resetAt) - Date.now()) / 1000)));
  if (refusal.status === 401) reply.header('www-authenticate', 'Bearer');
  reply.code(refusal.status).send(refusal.reply);
};
