import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../hooks/useDevice.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import LookSnapshot, { type Drawable } from './LookSnapshot.tsx';

type Props = { outfit: Drawable & { name: string } };

const ShareImageButton = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const { shareImage } = useDevice();
  const [drawing, setDrawing] = useState(false);
  const fail = (): void => toast(t('share.failed'));

  const share = (uri: string | null): void => {
    setDrawing(false);
    if (uri) shareImage(uri).catch(fail);
    else fail();
  };

  return (
    <>
      <Button
        kind="secondary"
        icon="export-variant"
        label={t('share.action')}
        busy={drawing}
        onPress={() => setDrawing(true)}
      />
      {drawing && <LookSnapshot look={outfit} caption={outfit.name} onDone={share} />}
    </>
  );
};

export default ShareImageButton;
