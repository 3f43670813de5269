import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import type { LensOutput } from '@pleat/core/api/lens';
import { lacksWeights, needingWeights } from '../../../test/support/modelWeights.ts';
import { lacksSharedData, needingSharedData, sharedData } from '../../../test/support/sharedData.ts';
import { startTestServer, type TestMember, type TestServer } from '../../../test/support/testServer.ts';
import { readModelSettings } from '../models/settings.ts';
import { lensFiles } from './networks/files.ts';
import { lensServices } from './services.ts';

const title = needingSharedData(needingWeights(lensFiles, 'the lens with its real models'));

describe.skipIf(lacksSharedData || lacksWeights(lensFiles))(title, () => {
  let server: TestServer;
  let ana: TestMember;

  beforeAll(async () => {
    server = await startTestServer({ services: lensServices(readModelSettings()) });
    ana = await server.signIn();
  });
  afterAll(() => server.stop());

  const read = async (photo: Buffer | string) => {
    const url = await ana.uploadPhoto(typeof photo === 'string' ? await readFile(sharedData(photo)) : photo);
    return (await ana.ai<LensOutput>('lens', { imageUrls: [url] })).output!.photos[0];
  };
  const image = async (url: string) => sharp((await ana.get(url)).body);

  it('finds two garments in one photo', async () => {
    const [top, bottom] = await Promise.all(
      ['wardrobe/blue-chambray-shirt.jpg', 'formats/progressive.jpg'].map((file) =>
        sharp(sharedData(file)).resize(400, 533).toBuffer(),
      ),
    );
    const { items } = await read(
      await sharp([top, bottom], { join: { across: 2 } })
        .jpeg()
        .toBuffer(),
    );
    const leftToRight = items.toSorted((a, b) => a.box[0] - b.box[0]);
    expect(leftToRight).toMatchObject([
      { category: 'top', name: 'Blue shirt', fromPerson: false },
      { category: 'bottom' },
    ]);
    expect((await (await image(items[0].cutoutUrl)).stats()).isOpaque).toBe(false);
  });

  it('cuts a white shirt out of a pale floor, and leaves the upload as it was', async () => {
    const url = await ana.uploadPhoto(await readFile(sharedData('wardrobe/white-button-up-shirt.jpg')));
    const before = (await ana.get(url)).body;
    const [{ items }] = (await ana.ai<LensOutput>('lens', { imageUrls: [url], cutoutOf: 'top' })).output!.photos;
    const { channels } = await (await image(items[0].cutoutUrl)).stats();
    expect(channels[3].mean / 255).toBeCloseTo(0.65, 0.5);
    expect((await (await image(items[0].imageUrl)).stats()).isOpaque).toBe(true);
    expect((await ana.get(url)).body.equals(before)).toBe(true);
  });

  it('flags a garment that was photographed again, and not its neighbour', async () => {
    const [{ id }] = (await read('wardrobe/forest-green-tailored-trousers.jpg')).items;
    const again = sharp(sharedData('wardrobe/forest-green-tailored-trousers.jpg'))
      .rotate(5, { background: '#b8b0a4' })
      .modulate({ brightness: 1.15 });
    expect((await read(await again.toBuffer())).items).toMatchObject([{ repeats: { id } }]);
    expect((await read('wardrobe/grey-pleated-trousers.jpg')).items).toMatchObject([{ repeats: null }]);
  });

  it('reads a worn outfit, and keeps the face out of it', async () => {
    const { items } = await read('worn/images/0018.jpg');
    expect(items.map(({ category }) => category)).toEqual(expect.arrayContaining(['top', 'bottom']));
    // The mouth is 14% of the way down.
    for (const { box, fromPerson } of items) expect([fromPerson, box[1] > 0.14]).toEqual([true, true]);
  });

  it('says that a landscape has no clothing', async () => {
    expect(await read('formats/gps.jpg')).toMatchObject({ status: 'no_clothing', items: [] });
  });

  it('takes no clothing from a far figure in a landscape', async () => {
    expect(await read('formats/orientation-1.jpg')).toMatchObject({ status: 'no_clothing', items: [] });
  });
});
