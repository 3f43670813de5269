// Renders the app's icons from app/assets/mark.svg: `npx tsx dev/renderIcons.ts`.
import { fileURLToPath } from 'node:url';
import sharp, { type Sharp } from 'sharp';

const accent = '#F4C753';
const asset = (name: string): string => fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));
const mark = (size: number): Sharp => sharp(asset('mark.svg')).resize(size);

const badge = async (size: number): Promise<Sharp> => {
  const tile = `<svg width="${size}" height="${size}"><rect width="100%" height="100%" rx="23%" fill="${accent}"/></svg>`;
  return sharp(Buffer.from(tile)).composite([{ input: await mark(size).toBuffer() }]);
};

// The App Store refuses an icon with transparency.
await mark(1024).flatten({ background: accent }).toFile(asset('icon.png'));
// Android launchers may crop everything outside the middle 66 of 108 units.
await mark(704)
  .extend({ top: 160, bottom: 160, left: 160, right: 160, background: 'transparent' })
  .toFile(asset('adaptive-icon.png'));
// Android's status bar draws only an icon's outline, edge to edge.
await mark(132)
  .extract({ left: 18, top: 18, width: 96, height: 96 })
  .linear(0, 255)
  .toFile(asset('notification-icon.png'));
await (await badge(1024)).toFile(asset('splash.png'));
await (await badge(96)).toFile(asset('favicon.png'));
