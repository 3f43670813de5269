import { isLive } from '@pleat/core/sync/merge';
import { type Change, registry, type SyncedType } from '@pleat/core/sync/registry';
import type { Write } from '@pleat/core/sync/write';
import { isLocalPhoto } from '../device/localPhoto.ts';

type Values = Record<string, unknown>;

export const mediaEntries = (type: SyncedType, values: Values): [field: string, url: string][] =>
  registry[type].mediaFields.flatMap((field) => {
    const url = values[field];
    return typeof url === 'string' ? [[field, url]] : [];
  });

export const mediaUrlsOf = (type: SyncedType, values: Values): string[] =>
  mediaEntries(type, values).map(([, url]) => url);

export const liveMediaUrls = (rows: Change[]): string[] =>
  rows.flatMap(({ type, record }) => (isLive(record) ? mediaUrlsOf(type, record) : []));

export const localPhotosOf = ({ type, fields }: Write): string[] =>
  mediaUrlsOf(type, fields ?? {}).filter(isLocalPhoto);

/** The values with each picture's address replaced, where `replace` gives another. */
export const withMediaUrls = <V extends Values>(
  type: SyncedType,
  values: V,
  replace: (url: string) => string | undefined,
): V => ({
  ...values,
  ...Object.fromEntries(mediaEntries(type, values).map(([field, url]) => [field, replace(url) ?? url])),
});
