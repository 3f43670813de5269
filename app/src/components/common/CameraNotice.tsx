import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useCameraAccess } from '../../hooks/usePhotoPicker.ts';
import Notice from './Notice.tsx';

type Props = { inline?: boolean };

const allowCamera = (): void => {
  useCameraAccess.setState({ denied: false });
  if (Platform.OS !== 'web') void Linking.openSettings();
};

const CameraNotice = ({ inline }: Props): ReactElement | null => {
  const { t } = useTranslation();
  const { denied } = useCameraAccess();
  return denied ? (
    <Notice
      inline={inline}
      icon="camera-off-outline"
      message={t('photos.denied')}
      action={{ label: t('photos.allow'), onPress: allowCamera }}
    />
  ) : null;
};

export default CameraNotice;
