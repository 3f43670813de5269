import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { serveOnLoopback } from '../../../dev/server/loopback.ts';
import { expo } from '../../support/expoCli.ts';

const folder = fileURLToPath(new URL('../../../dev/.cache/web', import.meta.url));

export default async () => {
  if (!process.env.SKIP_EXPORT) await expo('dev', ['export', '--platform', 'web', '--output-dir', folder]);
  // Any path gives the app, so deep links work.
  const { url, stop } = await serveOnLoopback(sirv(folder, { single: true, etag: true }));
  // Workers inherit the environment.
  process.env.WEB_APP_URL = url;
  return stop;
};
