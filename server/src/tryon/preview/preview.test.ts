import { readFile } from 'node:fs/promises';
import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { cannedBody, drawnFigure } from '../../../../test/support/cannedBody.ts';
import { lacksWeights, needingWeights } from '../../../../test/support/modelWeights.ts';
import { lacksSharedData, needingSharedData, sharedData } from '../../../../test/support/sharedData.ts';
import { lensFiles } from '../../lens/networks/files.ts';
import { lensServices } from '../../lens/services.ts';
import { readModelSettings } from '../../models/settings.ts';
import { drawPreview } from './drawPreview.ts';

// The first six are the drawn figure's parts, in order.
const colors = {
  wall: [255, 255, 255],
  head: [255, 255, 0],
  skin: [200, 150, 120],
  ownTop: [0, 255, 255],
  ownTrousers: [255, 0, 255],
  ownShoes: [128, 0, 255],
  red: [255, 0, 0],
  lime: [0, 255, 0],
  blue: [0, 0, 255],
};

const garment = async (category, subcategory, fill, points) => {
  const svg = `<svg width="400" height="400"><polygon fill="${fill}" points="${points}"/></svg>`;
  return { category, subcategory, image: await sharp(Buffer.from(svg)).png().toBuffer() };
};
const spreadSleeves = '135,20 265,20 395,110 380,132 265,85 265,190 135,190 135,85 20,132 5,110';
const shirt = await garment('top', 'shirt', 'red', spreadSleeves);
const jacket = await garment('outerwear', 'jacket', 'lime', spreadSleeves);
const tee = await garment('top', null, 'red', '135,20 265,20 315,55 295,95 265,85 265,190 135,190 135,85 105,95 85,55');
const jeans = await garment('bottom', null, 'blue', '135,5 265,5 310,395 250,395 200,110 150,395 90,395');
const skirt = await garment('bottom', 'mini skirt', 'blue', '100,5 300,5 340,220 60,220');
const block = (category, subcategory) => garment(category, subcategory, 'lime', '50,50 350,50 350,350 50,350');

/** The preview, and the name of the colour at any point of it, however shaded. */
const dressed = async (garments, stance = {}) => {
  const { data, width, height } = drawnFigure(stance);
  const palette = Object.values(colors);
  const pixels = new Uint8Array(data.length * 3).map((_, at) => palette[data[Math.floor(at / 3)]][at % 3]);
  const photo = await sharp(pixels, { raw: { width, height, channels: 3 } })
    .png()
    .toBuffer();
  const preview = await drawPreview({ photo, body: JSON.parse(JSON.stringify(cannedBody(stance))), garments });
  const drawn = preview.image && (await sharp(preview.image).raw().toBuffer());
  const at = (x, y) => {
    const likeness = (color) =>
      color.reduce((sum, value, channel) => sum + value * drawn[(y * width + x) * 3 + channel], 0) /
      Math.hypot(...color);
    return Object.keys(colors).reduce((a, b) => (likeness(colors[b]) > likeness(colors[a]) ? b : a));
  };
  return { ...preview, at };
};

describe('the preview', () => {
  test('brings spread sleeves down along the arms, and keeps the face and the hands in front', async () => {
    const { at } = await dressed([shirt]);
    expect([at(150, 150), at(205, 210), at(95, 210)]).toEqual(['red', 'red', 'red']);
    expect([at(250, 130), at(150, 70), at(210, 252), at(172, 300)]).toEqual(['wall', 'head', 'skin', 'ownTrousers']);
  });

  test('follows arms and legs that are held apart', async () => {
    const { at } = await dressed([shirt, jeans], { elbow: [228, 164], wrist: [262, 210], ankle: [210, 402] });
    expect([at(245, 187), at(55, 187), at(200, 200)]).toEqual(['red', 'red', 'wall']);
    expect([at(204, 360), at(96, 360), at(150, 360)]).toEqual(['blue', 'blue', 'wall']);
  });

  test('layers an open jacket over a top over trousers, in whatever order they come', async () => {
    const { at, leftOut } = await dressed([jacket, jeans, shirt]);
    expect([at(128, 160), at(150, 160), at(205, 210), at(170, 300)]).toEqual(['lime', 'red', 'lime', 'blue']);
    expect(leftOut).toEqual([]);
  });

  test('leaves no sleeve or trouser leg of the photo showing below shorter clothes', async () => {
    const { at } = await dressed([tee, skirt]);
    expect([at(192, 125), at(205, 210)]).toEqual(['red', 'skin']);
    expect([at(150, 240), at(171, 340), at(173, 414)]).toEqual(['blue', 'skin', 'ownShoes']);
  });

  test('puts shoes on both feet, a hat on the head and a bag in a hand, and leaves out a ring', async () => {
    const things = [block('shoes', null), block('accessory', 'ring'), block('accessory', 'beanie'), block('bag', null)];
    const { at, leftOut } = await dressed(await Promise.all(things));
    expect([at(173, 416), at(127, 416), at(150, 35), at(150, 150)]).toEqual(['lime', 'lime', 'lime', 'ownTop']);
    expect([at(75, 290), at(225, 290)].sort()).toEqual(['lime', 'wall']);
    expect(leftOut).toEqual([1]);
  });

  test('fits a top on a half-length photo, and refuses what has no place in it', async () => {
    const [half, shoes] = [{ height: 240 }, await block('shoes', null)];
    const { at, leftOut } = await dressed([shirt, shoes], half);
    expect([at(150, 150), at(150, 70), leftOut]).toEqual(['red', 'head', [1]]);
    expect(await dressed([shirt, jeans], half)).toMatchObject({ refusal: 'legs_hidden' });
    expect(await dressed([shoes], half)).toMatchObject({ refusal: 'feet_hidden' });
    expect(await dressed([await garment('top', null, 'none', '')], half)).toMatchObject({ refusal: 'nothing_to_fit' });
  });

  test('keeps a cutout of any shape off the face and the far corners', async () => {
    const corners = fc.array(fc.tuple(fc.nat(400), fc.nat(400)), { minLength: 3, maxLength: 9 });
    const holds = async (points) => {
      const categories = ['top', 'bottom', 'dress', 'outerwear', 'shoes'];
      const { at, refusal } = await dressed(
        await Promise.all(categories.map((each) => garment(each, null, 'red', points.join(' ')))),
      );
      if (!refusal) expect([at(150, 60), at(5, 5), at(294, 5)]).toEqual(['head', 'wall', 'wall']);
    };
    await fc.assert(fc.asyncProperty(corners, holds), { seed: 9, numRuns: 4 });
  });
});

test.skipIf(lacksWeights(lensFiles) || lacksSharedData)(
  needingSharedData(needingWeights(lensFiles, 'the real models find a body, and refuse a face alone or a shirt alone')),
  async ({ onTestFinished }) => {
    const { vision } = lensServices(readModelSettings());
    onTestFinished(vision.stop);
    const photo = await readFile(sharedData('worn/images/0018.jpg'));
    const { pose, frame, map } = await vision.findBody(photo);
    expect(frame[1] + (frame[3] * pose.shoulders[1]) / map.height).toBeCloseTo(0.22, 1);

    const face = await sharp(photo).extract({ left: 200, top: 30, width: 200, height: 170 }).toBuffer();
    expect(await vision.findBody(face)).toEqual({ refusal: 'too_close' });
    const flat = await readFile(sharedData('wardrobe/blue-chambray-shirt.jpg'));
    expect(await vision.findBody(flat)).toEqual({ refusal: 'no_person' });
  },
  90_000,
);
