/** Every failure of a call to the server. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    /** 0 when no answer came from Pleat's server. */
    readonly status: number,
    readonly code: string,
    message: string,
    /** The rest of the server's error body, such as `resetAt` or `missing`. */
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }

  /** After a `network` failure the request may or may not have arrived. */
  get kind(): 'network' | 'refused' | 'server' {
    if (this.status === 0) return 'network';
    return this.status < 500 ? 'refused' : 'server';
  }
}

/** The server understood and said no, so asking again at once will not help. */
export const isRefusal = (error: unknown): error is ApiError & { kind: 'refused' } =>
  error instanceof ApiError && error.kind === 'refused';

export const unreachable = (): ApiError => new ApiError(0, 'unreachable', 'The server could not be reached.');
