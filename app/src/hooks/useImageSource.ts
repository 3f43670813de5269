import type { MediaSize } from '@pleat/core/api/media';
import { useEffect, useMemo, useState } from 'react';
import type { ImageSource } from '../services/device/Device.ts';
import { isLocalPhoto } from '../services/device/localPhoto.ts';
import type { Services } from '../services/services.ts';
import { useOnline } from './useOnline.ts';
import { useServices } from './useServices.ts';

const peek = ({ api, device }: Services, url: string, size: MediaSize): ImageSource | undefined => {
  if (isLocalPhoto(url)) return undefined;
  const image = api.image(url, size);
  return image.headers ? device.images.peek(image) : image;
};

const load = async ({ api, device }: Services, url: string, size: MediaSize): Promise<ImageSource> =>
  isLocalPhoto(url) ? { uri: await device.photos.read(url) } : device.images.load(api.image(url, size));

/** An expo-image source for server media, a photo kept on the phone or a plain URI. */
export const useImageSource = (url: string | null | undefined, wanted: MediaSize): ImageSource | undefined => {
  const services = useServices();
  const online = useOnline();
  // Only thumbnails are sure to be on the phone.
  const size = online ? wanted : 'thumb';
  const atHand = useMemo(() => (url ? peek(services, url, size) : undefined), [services, url, size]);
  const [loaded, setLoaded] = useState<{ url: string; source: ImageSource }>();

  useEffect(() => {
    if (!url || atHand) return;
    let current = true;
    load(services, url, size).then(
      (source) => {
        if (current) setLoaded({ url, source });
      },
      // The tile stays blank, and is tried again when the connection returns.
      () => undefined,
    );
    return () => {
      current = false;
    };
  }, [services, url, size, atHand, online]);

  // A recycled list cell must not show its previous picture.
  return atHand ?? (loaded && loaded.url === url ? loaded.source : undefined);
};
