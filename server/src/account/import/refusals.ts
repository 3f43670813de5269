import { ApiError } from '../../http/errors.ts';

export const notAZip = (): ApiError =>
  new ApiError(422, 'not_a_zip', 'That file is not a zip. Choose the file that Pleat’s export gave you.');

export const notAnExport = (cause: string): ApiError =>
  new ApiError(422, 'not_an_export', `That zip is not a Pleat export: ${cause}.`);

export const damaged = (cause: string): ApiError =>
  new ApiError(422, 'damaged_archive', `That export cannot be imported: ${cause.replace(/\.$/, '')}.`);

export const unsupported = (message: string): ApiError => new ApiError(422, 'unsupported_archive', message);

export const tooLarge = (what: string, limit: number): ApiError => {
  const size = limit >= 2 ** 30 ? `${limit / 2 ** 30} GB` : `${limit / 2 ** 20} MB`;
  return new ApiError(413, 'too_large', `${what} can be ${size} at most.`);
};
