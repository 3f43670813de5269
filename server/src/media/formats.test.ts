import { readFileSync } from 'node:fs';
import { meanBy, zip } from 'es-toolkit';
import papa from 'papaparse';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { lacksSharedData, needingSharedData, sharedData } from '../../../test/support/sharedData.ts';
import { encodeImage } from './encode.ts';
import { heicToPng } from './heic.ts';

const read = (file: string) => readFileSync(sharedData(`formats/${file}`));
const formats = lacksSharedData
  ? []
  : papa.parse(read('formats.csv').toString(), { header: true, skipEmptyLines: true, dynamicTyping: true }).data;

const coarse = async (file: string) => [
  ...(await sharp((await encodeImage(read(file))).files.thumb)
    .resize(12, 18)
    .raw()
    .toBuffer()),
];

describe.skipIf(lacksSharedData)(needingSharedData('photos as cameras and editors save them'), () => {
  test.each(formats)(
    '$file is kept in its shape, as sRGB, without metadata',
    async ({ file, upright_width, upright_height }) => {
      const { files } = await encodeImage(read(file));
      for (const [size, longest] of [
        ['full', 1600],
        ['thumb', 400],
      ] as const) {
        const { width, height, space, hasAlpha, exif, xmp, iptc, icc, orientation } = await sharp(
          files[size],
        ).metadata();
        expect(Math.max(width, height)).toBe(Math.min(longest, Math.max(upright_width, upright_height)));
        expect(width / height).toBeCloseTo(upright_width / upright_height, 2);
        expect({ space, hasAlpha, exif, xmp, iptc, icc, orientation }).toEqual({
          space: 'srgb',
          hasAlpha: file === 'alpha.png',
        });
      }
    },
  );

  test('all eight EXIF orientations give the same upright picture', async () => {
    const [upright, ...turned] = await Promise.all([1, 2, 3, 4, 5, 6, 7, 8].map((n) => coarse(`orientation-${n}.jpg`)));
    for (const pixels of turned) expect(meanBy(zip(upright, pixels), ([a, b]) => Math.abs(a - b))).toBeLessThan(3);
  });

  test("an iPhone's colour profile survives decoding, so that its colours are converted", async () => {
    const file = read('iphone-b.heic');
    expect((await sharp(await heicToPng(file)).metadata()).icc).toEqual((await sharp(file).metadata()).icc);
  });

  test.each(['gps.jpg', 'progressive.jpg', 'alpha.png', 'garment.webp', 'srgb-8bit.avif', 'iphone-a.heic'])(
    '%s is refused when cut short',
    async (name) => {
      const file = read(name);
      await expect(encodeImage(file.subarray(0, file.length * 0.6)).then(() => 'kept')).rejects.toMatchObject({
        code: 'damaged_image',
      });
    },
  );
});
