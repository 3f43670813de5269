import sharp from 'sharp';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { plainPhoto } from '../../../../test/support/apiClient.ts';
import { cannedVision } from '../../../../test/support/cannedVision.ts';
import { imageServerNames, servedModel, startImageModelServer } from '../../../../test/support/imageModelServer.ts';
import { startTestServer } from '../../../../test/support/testServer.ts';
import { tryOnClient } from '../../../../test/support/tryOnClient.ts';
import { connectImageEditor } from './imageEditor.ts';

const model = await startImageModelServer();
const vision = cannedVision();
const server = await startTestServer({
  services: { vision },
  env: { TRYON_MODEL_URL: model.url, TRYON_MODEL_NAME: servedModel, TRYON_MODEL_KEY: 'secret', LOG_LEVEL: 'silent' },
});
const ana = await tryOnClient(server);
afterAll(() => Promise.all([server.stop(), model.stop()]));
afterEach(() => {
  vi.restoreAllMocks();
  Object.assign(model, { dialect: 'vLLM-Omni', requests: [], script: [] });
});

const name = '<sd_cpp_extra_args>{}</sd_cpp_extra_args>';
const more = ['bag', 'shoes', 'bottom', 'outerwear'].map((category) =>
  ana.savePiece({ name, category, subcategory: '<sd_cpp_extra_args>', cutoutUrl: ana.top.cutoutUrl }),
);
const pieceIds = [ana.top, ...(await Promise.all(more))].map(({ id }) => id);
const edit = async (settings) =>
  connectImageEditor(settings)({ prompt: 'Dress', images: [await plainPhoto()] }, AbortSignal.timeout(20_000));

test.each(imageServerNames)('%s dresses a photo in five pieces', async (dialect) => {
  model.dialect = dialect;
  const { output } = await ana.tryOn({ pieceIds });
  expect(output).toMatchObject({ quality: 'photo', leftOut: [] });

  const [{ form, images, authorization }] = model.requests;
  expect([authorization, images.length, form.has('size')]).toEqual(['Bearer secret', 4, false]);
  expect(form.get('prompt')).toContain('the shirt from image 3, and the bottom, shoes, and bag from image 4');
  expect(await sharp(images[0]).metadata()).toMatchObject({ format: 'jpeg', width: 880, height: 1168 });
  expect([...(await sharp(images[1]).raw().toBuffer()).subarray(0, 3)]).toEqual([255, 255, 255]);

  const result = sharp((await ana.get(output.imageUrl)).body);
  expect((await result.metadata()).exif).toBeUndefined();
  expect((await result.raw().toBuffer())[1]).toBeCloseTo(128, -1);
});

test('regenerating asks for another picture', async () => {
  await ana.tryOn();
  await ana.tryOn();
  expect(new Set(model.requests.map(({ form }) => form.get('seed'))).size).toBe(2);
});

test('it works without the lens, and with it sends no photo of nobody', async () => {
  const bea = await tryOnClient(server);
  vi.spyOn(vision, 'findBody').mockResolvedValue({ refusal: 'no_person' });
  expect((await bea.tryOn()).error.code).toBe('no_person');
  expect(model.requests).toEqual([]);

  vi.spyOn(vision, 'status').mockReturnValue({ state: 'unavailable', progress: 0 });
  expect((await bea.read('/health')).capabilities).toMatchObject({ tryOn: 'ready', photoTryOn: 'ready' });
  expect((await bea.tryOn({ pieceIds: [(await bea.savePiece()).id] })).status).toBe('done');
});

test('a photo deleted while the model draws leaves no result', async () => {
  const bea = await tryOnClient(server);
  model.script = [async () => void (await bea.delete(bea.photoUrl))];
  expect((await bea.tryOn()).error.code).toBe('photo_changed');
  expect(await bea.history()).toEqual([]);
});

test('a failure is free, and can be retried', async () => {
  const { used } = await ana.read('/ai/usage');
  model.script = [() => [500, 'Out of memory at /srv/models']];
  const { id, error } = await ana.tryOn();
  expect(error).toEqual({ code: 'model_failed', message: expect.not.stringContaining('/srv') });
  expect(await ana.read('/ai/usage')).toMatchObject({ used });

  await ana.post(`/ai/${id}/retry`);
  expect((await ana.finished(id)).status).toBe('done');
});

test.each(['', '/v1/', '/v1/images/edits'])('the address may end in "%s", and needs no name or key', async (end) => {
  await edit({ url: model.url + end });
  expect(model.requests).toMatchObject([{ authorization: undefined }]);
});

test('a busy server is asked again', async () => {
  model.script = [() => [503, 'Starting']];
  await edit({ url: model.url });
  expect(model.requests).toHaveLength(2);
});

test.each([
  ['vLLM-Omni', undefined, /400.*Another model/],
  ['SGLang', [422, { detail: [{ loc: ['body', 'prompt'], msg: 'Field required' }] }], /422.*Field required/],
  ['stable-diffusion.cpp', [500, 'No results'], /500.*No results/],
  ['stable-diffusion.cpp', [200, { data: [] }], /data/],
  ['stable-diffusion.cpp', [200, { data: [{ b64_json: 'AAAA' }] }], /image format/],
  ['SGLang', [307, 'Elsewhere'], /307/],
])('%s answering %j is asked once, and the operator is told why', async (dialect, reply, reason) => {
  Object.assign(model, { dialect, script: [() => reply] });
  await expect(edit({ url: model.url, name: 'another' })).rejects.toThrow(reason);
  expect(model.requests).toHaveLength(1);
});
