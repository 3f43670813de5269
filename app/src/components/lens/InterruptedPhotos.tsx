import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.ts';
import { useInterruptedPhotos } from '../../hooks/usePhotoPicker.ts';
import type { PickedPhoto } from '../../services/device/Device.ts';
import { confirm } from '../../stores/overlays.ts';

/**
 * Android may end the app while the camera is open. What the photo was for is then unknown, and a try-on photo must not
 * reach the lens, so it is offered wherever a photo is chosen and goes nowhere by itself.
 */
const InterruptedPhotos = (): null => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const device = useDevice();

  const offer = useEffectEvent(async (photos: PickedPhoto[]): Promise<void> => {
    if (photos.length === 0) return;
    useInterruptedPhotos.setState({ photos });
    if (await confirm(t('photos.interruption', { returnObjects: true }))) navigation.navigate('AddPiece');
  });

  useEffect(() => {
    device
      .interruptedPhotos()
      .then((photos) => offer(photos))
      .catch(device.reportError);
    // The next member on this phone must not be offered it.
    return () => useInterruptedPhotos.setState({ photos: [] });
  }, [device]);

  return null;
};

export default InterruptedPhotos;
