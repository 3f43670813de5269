import { isIP } from 'node:net';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { serveOnLoopback } from '../../../dev/server/loopback.ts';
import { guardedDownload, isPublicAddress, publicInternet } from './download.ts';

const requested: string[] = [];
const store = await serveOnLoopback((request, response) => {
  const { pathname, searchParams } = new URL(request.url, store.url);
  requested.push(pathname);
  if (pathname === '/moved') response.writeHead(302, { location: searchParams.get('to'), connection: 'close' }).end();
  else if (pathname === '/packed')
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(gzipSync(Buffer.alloc(5000)));
  else if (pathname === '/stalled') response.write('pic');
  else response.writeHead(pathname === '/gone' ? 404 : 200).end('picture');
});
afterAll(() => store.stop());
beforeEach(() => void (requested.length = 0));

// Both spell this test's own server, so a guard that failed would reach nothing else.
const [open, closed] = ['127.0.0.1', '::ffff:127.0.0.1'];
const at = (host: string, path: string) => `http://${host}:${new URL(store.url).port}${path}`;
const answer = (...addresses: string[]) =>
  Promise.resolve(addresses.map((address) => ({ address, family: isIP(address) })));

const download = (url: string, rules = {}) =>
  guardedDownload({
    ...publicInternet,
    resolve: (hostname) => answer(hostname === 'store.test' ? open : closed),
    mayReach: (address) => address === open,
    ...rules,
  })(url).then(String, (error) => (error.cause ?? error).message);

test.each([
  ...['0.0.0.0', '10.1.2.3', '100.64.0.1', '127.0.0.1', '169.254.0.1', '172.16.0.1', '192.168.1.1', '224.0.0.1'],
  ...[
    '::',
    '::1',
    '::ffff:10.1.2.3',
    '::a01:203',
    '64:ff9b::a01:203',
    '2002:a01:203::',
    'fd00::1',
    'fe80::1',
    'fec0::1',
  ],
])('%s is not a public address', (address) => {
  expect(isPublicAddress(address)).toBe(false);
});

test.each(['11.0.0.1', '172.32.0.1', '2a00::1'])('%s is a public address', (address) => {
  expect(isPublicAddress(address)).toBe(true);
});

test.each(['store.test', '127.0.0.1', '2130706433', '0x7f.1', `[${closed}]`])(
  '%s is refused before any request',
  async (host) => {
    expect(await download(at(host, '/a.png'), { mayReach: isPublicAddress })).toMatch(/not a public address/);
    expect(requested).toEqual([]);
  },
);

test('a name is refused if any of its addresses is private', async () => {
  expect(await download(at('store.test', '/a.png'), { resolve: () => answer(open, closed) })).toMatch(/not a public/);
});

test('a redirect is followed to a public address only', async () => {
  const via = (host: string) => download(at('store.test', `/moved?to=${at(host, '/a.png')}`));
  expect(await via('inner.test')).toMatch(/not a public address/);
  expect(await via(`[${closed}]`)).toMatch(/not a public address/);
  expect(requested).toEqual(['/moved', '/moved']);
  expect(await via('store.test')).toBe('picture');
});

test('a name that turns private after its first answer is refused', async () => {
  const resolve = () => answer(requested.length === 0 ? open : closed);
  expect(await download(at('store.test', '/moved?to=/a.png'), { resolve })).toMatch(/not a public address/);
  expect(requested).toEqual(['/moved']);
});

test('a file that is too large once unpacked, too slow or missing is given up', async () => {
  expect(await download(at('store.test', '/packed'), { maxBytes: 1000 })).toMatch(/larger than 1000 bytes/);
  expect(await download(at('store.test', '/stalled'), { timeoutMs: 100 })).toMatch(/timeout/);
  expect(await download(at('store.test', '/gone'))).toMatch(/404/);
});
