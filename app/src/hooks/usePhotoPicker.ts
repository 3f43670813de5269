import { useTranslation } from 'react-i18next';
import { create } from 'zustand';
import type { PickedPhoto, PickRequest } from '../services/device/Device.ts';
import { toast } from '../stores/overlays.ts';
import { useDevice } from './useDevice.ts';

/** Shared by every place that takes a photo, so that a refusal hides the camera in all of them. */
export const useCameraAccess = create(() => ({ denied: false }));

export type PhotoSource = {
  source: PickRequest['source'];
  icon: 'camera-outline' | 'image-multiple-outline';
  label: string;
};

type PhotoPicker = {
  sources: PhotoSource[];
  /** Empty if the member cancels, refuses the camera, or chooses nothing readable. */
  pick: (request: PickRequest) => Promise<PickedPhoto[]>;
};

export const usePhotoPicker = (): PhotoPicker => {
  const { t } = useTranslation();
  const device = useDevice();
  const { denied } = useCameraAccess();
  const camera: PhotoSource = { source: 'camera', icon: 'camera-outline', label: t('photos.camera') };
  const gallery: PhotoSource = { source: 'gallery', icon: 'image-multiple-outline', label: t('photos.gallery') };

  const pick = async (request: PickRequest): Promise<PickedPhoto[]> => {
    try {
      const result = await device.pickPhotos(request);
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

  return { sources: denied ? [gallery] : [camera, gallery], pick };
};
