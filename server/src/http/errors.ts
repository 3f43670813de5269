import type { ErrorReply } from '@pleat/core/api/errors';

/** A refusal whose message is meant for the member. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  get reply(): ErrorReply {
    return { code: this.code, message: this.message, ...this.details };
  }
}

/** Also the answer to reading someone else's record, so that the two can't be told apart. */
export const notFound = (): ApiError => new ApiError(404, 'not_found', 'That could not be found.');

export const forbidden = (message = 'That belongs to someone else.'): ApiError =>
  new ApiError(403, 'forbidden', message);

export const invalid = (field: string, message: string): ApiError => new ApiError(422, 'invalid', message, { field });
