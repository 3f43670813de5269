import { createHash, randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, vi } from 'vitest';
import { createLog } from '../log.ts';
import { downloadModelFile } from './download.ts';
import { modelPath } from './modelFile.ts';
import { modelSet } from './modelSet.ts';
import type { ModelSettings } from './settings.ts';

const content = randomBytes(4000);
const sha256 = createHash('sha256').update(content).digest('hex');
const file = { repo: 'maker/model', revision: 'abc', file: 'weights.bin', bytes: content.length, sha256 };

let fault: 'cut' | 'corrupt' | 'down' | 'noRanges' | undefined;
let ranges: (string | undefined)[];
let settings: ModelSettings;

const hub = createServer(({ url, headers: { range } }, response) => {
  ranges.push(range);
  if (fault === 'down' || url !== '/maker/model/resolve/abc/weights.bin') return response.writeHead(503).end();
  const from = fault === 'noRanges' ? 0 : Number(range?.match(/\d+/)?.[0] ?? 0);
  response.writeHead(from ? 206 : 200, { 'content-length': content.length - from });
  if (fault === 'cut') return response.write(content.subarray(0, 1000));
  response.end(fault === 'corrupt' ? Buffer.alloc(content.length) : content.subarray(from));
});

beforeAll(() => once(hub.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => hub.close().closeAllConnections());
beforeEach(async () => {
  [fault, ranges] = [undefined, []];
  const MODEL_HUB_URL = `http://127.0.0.1:${(hub.address() as AddressInfo).port}`;
  settings = { MODEL_DIR: await mkdtemp(join(tmpdir(), 'pleat-models-')), MODEL_HUB_URL };
});
afterEach(() => rm(settings.MODEL_DIR, { recursive: true }));

const path = () => modelPath(settings.MODEL_DIR, file);

it.each([undefined, 'noRanges'] as const)('finishes an interrupted download (fault: %s)', async (then) => {
  fault = 'cut';
  const interrupted = expect(downloadModelFile(settings, file)).rejects.toThrow();
  await vi.waitFor(async () => expect(await readFile(`${path()}.partial`)).toHaveLength(1000), 20_000);
  hub.closeAllConnections();
  await interrupted;

  fault = then;
  await downloadModelFile(settings, file);
  expect(ranges).toEqual([undefined, 'bytes=1000-']);
  expect(await readFile(path())).toEqual(content);
});

it('downloads once when several start together, and never again', async () => {
  await Promise.all([1, 2, 3].map(() => downloadModelFile(settings, file)));
  await downloadModelFile(settings, file);
  expect(ranges).toHaveLength(1);
  expect(modelSet(settings, [file]).status().state).toBe('ready');
});

it('keeps nothing that fails its checksum, and replaces a damaged file', async () => {
  fault = 'corrupt';
  await expect(downloadModelFile(settings, file)).rejects.toThrow('checksum');
  expect(await readdir(dirname(path()))).toEqual([]);

  fault = undefined;
  await writeFile(path(), Buffer.alloc(content.length));
  await downloadModelFile(settings, file);
  expect(await readFile(path())).toEqual(content);
});

it('is unavailable while the hub is down, and recovers by itself', async () => {
  fault = 'down';
  const models = modelSet(settings, [file]);
  expect(models.status()).toEqual({ state: 'loading', progress: 0 });
  const prepared = models.prepare(createLog('silent'), new AbortController().signal);
  await vi.waitFor(() => expect(models.status().state).toBe('unavailable'), 20_000);
  fault = undefined;
  await prepared;
  expect(models.status()).toEqual({ state: 'ready', progress: 1 });
});
