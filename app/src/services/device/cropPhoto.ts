import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { PhotoPart } from './Device.ts';

export const cropPhoto = async (uri: string, part: PhotoPart): Promise<string> => {
  const context = ImageManipulator.manipulate(uri);
  const images = [];
  try {
    const whole = await context.renderAsync();
    images.push(whole);
    // Rounded down, since a phone refuses a rectangle that passes the edge by any amount.
    context.crop({
      originX: Math.floor(part.x * whole.width),
      originY: Math.floor(part.y * whole.height),
      width: Math.max(1, Math.floor(part.width * whole.width)),
      height: Math.max(1, Math.floor(part.height * whole.height)),
    });
    const cropped = await context.renderAsync();
    images.push(cropped);
    return (await cropped.saveAsync({ format: SaveFormat.PNG })).uri;
  } finally {
    for (const held of [...images, context]) held.release();
  }
};
