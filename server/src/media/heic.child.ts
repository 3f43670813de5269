import { crc32, deflateSync } from 'node:zlib';
import decode from 'heic-decode';
import sharp from 'sharp';
import { mediaPixels } from '@pleat/core/api/media';
import { serve } from '../models/serve.ts';

const pngHeaderBytes = 33;

const uint32 = (value: number): Buffer => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

/** sharp can convert pixels to a profile but not declare the one they are in, and iPhones shoot in Display P3. */
const declareProfile = (png: Buffer, icc: Buffer): Buffer => {
  const chunk = Buffer.concat([Buffer.from('iCCPicc\0\0'), deflateSync(icc)]);
  const [header, rest] = [png.subarray(0, pngHeaderBytes), png.subarray(pngHeaderBytes)];
  return Buffer.concat([header, uint32(chunk.length - 4), chunk, uint32(crc32(chunk)), rest]);
};

const toPng = async (file: Buffer): Promise<Buffer> => {
  const { icc } = await sharp(file).metadata();
  const { data, width, height } = await decode({ buffer: file });
  const png = await sharp(data, { raw: { width, height, channels: 4 } })
    .resize(mediaPixels.full, mediaPixels.full, { fit: 'inside', withoutEnlargement: true })
    .png({ compressionLevel: 0 })
    .toBuffer();
  return icc ? declareProfile(png, icc) : png;
};

serve(Promise.resolve((file: Buffer) => toPng(file).catch(() => null)));
