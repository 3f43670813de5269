import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline.ts';
import Notice from '../common/Notice.tsx';

const OfflineNotice = (): ReactNode => {
  const { t } = useTranslation('explore');
  return !useOnline() && <Notice icon="cloud-off-outline" message={t('offline')} />;
};

export default OfflineNotice;
