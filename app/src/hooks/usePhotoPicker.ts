import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import type { PickedPhoto, PickRequest } from '../services/device/Device.ts';
import { toast } from '../stores/overlays.ts';
import { useDevice } from './useDevice.ts';

/** Shared by every place that takes a photo, so that a refusal hides the camera in all of them. */
export const useCameraAccess = create(() => ({ denied: false }));

/** Photos that came back after the app had been ended. Every such place offers them, until one takes them. */
export const useInterruptedPhotos = create(() => ({ photos: [] as PickedPhoto[] }));

export type PhotoSource = {
  source: PickRequest['source'] | 'interrupted';
  icon: 'camera-outline' | 'image-multiple-outline' | 'image-refresh-outline';
  label: string;
};

type Request = Omit<PickRequest, 'source'> & Pick<PhotoSource, 'source'>;

type PhotoPicker = {
  sources: PhotoSource[];
  /** Empty if the member cancels, refuses the camera, or chooses nothing readable. */
  pick: (request: Request) => Promise<PickedPhoto[]>;
};

export const usePhotoPicker = (): PhotoPicker => {
  const { t } = useTranslation();
  const device = useDevice();
  const { denied } = useCameraAccess();
  const { photos: waiting } = useInterruptedPhotos();
  const camera: PhotoSource = { source: 'camera', icon: 'camera-outline', label: t('photos.camera') };
  const gallery: PhotoSource = { source: 'gallery', icon: 'image-multiple-outline', label: t('photos.gallery') };
  const interrupted: PhotoSource = {
    source: 'interrupted',
    icon: 'image-refresh-outline',
    label: t('photos.interrupted', { count: waiting.length }),
  };

  const pick = async ({ source, ...request }: Request): Promise<PickedPhoto[]> => {
    if (source === 'interrupted') {
      useInterruptedPhotos.setState({ photos: [] });
      return waiting;
    }
    try {
      const result = await device.pickPhotos({ source, ...request });
      if (result.status === 'denied') useCameraAccess.setState({ denied: true });
      if (result.status !== 'picked') return [];
      if (result.unreadable > 0) toast(t('photos.unreadable', { count: result.unreadable }));
      return result.photos;
    } catch (error) {
      device.reportError(error);
      toast(t('photos.failed'));
      return [];
    }
  };

  return { sources: compact([waiting.length > 0 && interrupted, !denied && camera, gallery]), pick };
};
