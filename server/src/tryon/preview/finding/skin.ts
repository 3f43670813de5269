import { meanBy, median, sortBy } from 'es-toolkit';
import { blurred, hardened, islandsOf, type Mask, maskOf, maskOfCells } from '../../../lens/pixels/mask.ts';
import type { Raster } from '../../../lens/pixels/raster.ts';
import type { Rgb } from '../body.ts';
import { mix } from '../geometry/point.ts';

const colorAt = ({ data }: Raster, pixel: number): Rgb => [
  data[pixel * 3] ?? 0,
  data[pixel * 3 + 1] ?? 0,
  data[pixel * 3 + 2] ?? 0,
];

/** The face's colour where it is lit, which leaves out eyes, glasses and a beard. */
export const skinToneOf = (picture: Raster, face: Mask): Rgb => {
  const colors = islandsOf(face).flatMap((pixels) => pixels.map((pixel) => colorAt(picture, pixel)));
  const warm = colors.filter(([red, green, blue]) => red > green * 1.08 && red > blue * 1.08);
  const sorted = sortBy(warm.length > colors.length / 5 ? warm : colors, [([red, green]) => red + green]);
  const lit = sorted.slice(sorted.length * 0.4, Math.ceil(sorted.length * 0.9));
  return [0, 1, 2].map((channel) => median(lit.map((color) => color[channel] ?? 0)) || 0) as Rgb;
};

const logs = Float32Array.from({ length: 256 }, (_, byte) => Math.log(byte + 12));
const logOf = (byte: number): number => logs[Math.round(byte)] ?? 0;

/** Shade changes the brightness a lot and the other two little. */
type Tint = { redness: number; yellowness: number; brightness: number };

const tintOf = (color: Rgb): Tint => {
  const brightness = logOf(color[1]);
  return { redness: logOf(color[0]) - brightness, yellowness: brightness - logOf(color[2]), brightness };
};

const binOf = ({ redness, yellowness, brightness }: Tint): number =>
  (Math.round(redness * 20) * 200 + Math.round(yellowness * 20)) * 10 + Math.round(brightness);

/** 0 for the tone itself. Skin in shade is a little warmer. */
const unlikeness = (tint: Tint, tone: Tint): number => {
  const light = tint.brightness - tone.brightness;
  const [red, yellow] = [tint.redness - tone.redness + 0.12 * light, tint.yellowness - tone.yellowness + 0.06 * light];
  return ((red / 0.085) ** 2 + (yellow / 0.1) ** 2 + (light / 0.5) ** 2) / 2;
};

type Hints = {
  figure: Mask;
  /** Where the networks saw clothes, and where limbs. They miss small things, such as a hand on a coat. */
  clothes: Mask;
  limbs: Mask;
};

/** What is more like the person's own face in colour than like their clothes. */
export const findSkin = (picture: Raster, skinTone: Rgb, { figure, clothes, limbs }: Hints): Mask => {
  const tone = tintOf(skinTone);
  const counts = new Map<number, number>();
  let total = 1;
  for (let pixel = 0; pixel < figure.data.length; pixel++) {
    if ((figure.data[pixel] ?? 0) < 0.5 || (clothes.data[pixel] ?? 0) < 0.9) continue;
    const bin = binOf(tintOf(colorAt(picture, pixel)));
    counts.set(bin, (counts.get(bin) ?? 0) + 1);
    total++;
  }
  const likely = maskOf(figure, (pixel) => {
    if ((figure.data[pixel] ?? 0) < 0.3) return false;
    const tint = tintOf(colorAt(picture, pixel));
    const asCloth = Math.log(1 + (300 * (counts.get(binOf(tint)) ?? 0)) / total);
    const limb = limbs.data[pixel] ?? 0;
    return unlikeness(tint, tone) + mix(3, 1.5, limb) * asCloth < mix(4, 9 - 2 * (clothes.data[pixel] ?? 0), limb);
  });
  const solid = blurred(likely, 3);
  const patches = islandsOf(hardened(blurred(likely, 2), 0.45));
  const isBelievable = (pixels: number[]): boolean => {
    if (pixels.length < figure.data.length / 1500) return false;
    if (meanBy(pixels, (pixel) => limbs.data[pixel] ?? 0) > 0.25) return true;
    // Where no limb was seen, it must be as solid as a hand or a neckline, unlike a belt or a print.
    return meanBy(pixels, (pixel) => solid.data[pixel] ?? 0) > 0.72;
  };
  return maskOfCells(figure, patches.filter(isBelievable).flat());
};
