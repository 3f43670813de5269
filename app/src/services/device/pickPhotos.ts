import { mediaPixels } from '@pleat/core/api/media';
import { delay } from 'es-toolkit';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';
import type { PickedPhoto, PickRequest, PickResult } from './Device.ts';

const longestSide = mediaPixels.full;

// iOS answers while its picker is still sliding away. A sheet that closes under it in that time stays, frozen.
const pickerExitMs = Platform.OS === 'ios' ? 700 : 0;

const isHeic = ({ mimeType = '' }: ImagePicker.ImagePickerAsset): boolean => /^image\/hei[cf]/.test(mimeType);

const resize = async (asset: ImagePicker.ImagePickerAsset): Promise<PickedPhoto> => {
  const context = ImageManipulator.manipulate(asset.uri);
  try {
    if (Math.max(asset.width, asset.height) > longestSide) {
      context.resize(asset.width > asset.height ? { width: longestSide } : { height: longestSide });
    }
    const image = await context.renderAsync();
    // Anything but a camera's format may be a cutout, whose transparency JPEG would turn black.
    const format = asset.mimeType === 'image/jpeg' || isHeic(asset) ? SaveFormat.JPEG : SaveFormat.PNG;
    const { uri, width, height } = await image.saveAsync({ format, compress: 0.88 }).finally(() => image.release());
    return { uri, width, height };
  } finally {
    context.release();
  }
};

const resizeAll = async (
  assets: ImagePicker.ImagePickerAsset[],
  onProgress?: PickRequest['onProgress'],
): Promise<PickedPhoto[]> => {
  const photos: PickedPhoto[] = [];
  // One at a time: a decoded photo takes 50 MB or more.
  for (const [done, asset] of assets.entries()) {
    onProgress?.(done, assets.length);
    try {
      photos.push(await resize(asset));
    } catch {
      // Older Android versions cannot decode HEIC, but the server can.
      if (isHeic(asset)) photos.push({ uri: asset.uri, width: asset.width, height: asset.height });
    }
  }
  return photos;
};

export const interruptedPhotos = async (): Promise<PickedPhoto[]> => {
  const result = await ImagePicker.getPendingResultAsync();
  return resizeAll(result && 'assets' in result ? (result.assets ?? []) : []);
};

export const pickPhotos = async ({ source, multiple = false, onProgress }: PickRequest): Promise<PickResult> => {
  // The system's gallery picker needs no permission.
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return { status: 'denied' };
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const { assets } = await launch({ mediaTypes: ['images'], allowsMultipleSelection: multiple, quality: 1 });
  if (!assets) return { status: 'cancelled' };

  const pickerGone = delay(pickerExitMs);
  const photos = await resizeAll(assets, onProgress);
  await pickerGone;
  return { status: 'picked', photos, unreadable: assets.length - photos.length };
};
