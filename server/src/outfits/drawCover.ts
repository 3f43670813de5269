import { sortBy } from 'es-toolkit';
import pLimit from 'p-limit';
import sharp, { type OverlayOptions } from 'sharp';
import { boardRatio, itemFrame } from '@pleat/core/canvas/board';
import type { OutfitItem } from '@pleat/core/records/outfit';

type Layer = { item: OutfitItem; picture: Buffer };

export const coverWidth = 810;
const coverHeight = coverWidth / boardRatio;
const background = { r: 0, g: 0, b: 0, alpha: 0 };

// Leaves two of Node's four I/O threads for serving images.
const twoAtATime = pLimit(2);

/** The part of a length, centred on a point, that lies on the board. */
const onBoard = (centre: number, length: number, board: number): { cut: number; start: number; size: number } => {
  const edge = Math.round(centre - length / 2);
  const start = Math.max(edge, 0);
  return { cut: start - edge, start, size: Math.min(edge + length, board) - start };
};

const place = async ({ item, picture }: Layer): Promise<OverlayOptions> => {
  const frame = itemFrame(item, coverWidth);
  const side = Math.round(frame.side);
  const angle = (item.rotation * Math.PI) / 180;
  const turnedSide = Math.floor(side * (Math.abs(Math.cos(angle)) + Math.abs(Math.sin(angle))));
  const across = onBoard(frame.left + frame.side / 2, turnedSide, coverWidth);
  const down = onBoard(frame.top + frame.side / 2, turnedSide, coverHeight);
  const size = { width: across.size, height: down.size };
  const input = await sharp(picture)
    .ensureAlpha()
    .resize(side, side, { fit: 'contain', background })
    .rotate(item.rotation, { background })
    .extract({ left: across.cut, top: down.cut, ...size })
    .raw()
    .toBuffer();
  return { input, raw: { ...size, channels: 4 }, left: across.start, top: down.start };
};

/** A transparent PNG of the board, laid out as the app lays it out. */
export const drawCover = async (layers: Layer[]): Promise<Buffer> =>
  sharp({ create: { width: coverWidth, height: coverHeight, channels: 4, background } })
    .composite(await twoAtATime.map(sortBy(layers, [({ item }) => item.z]), place))
    .png({ compressionLevel: 0 })
    .toBuffer();
