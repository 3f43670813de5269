import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useUpload } from '../../hooks/useUpload.ts';
import Badge from '../common/Badge.tsx';

type Props = { url: string };

const UploadBadge = ({ url }: Props): ReactElement | null => {
  const { t } = useTranslation(['closet', 'common']);
  const { state, progress } = useUpload(url);
  if (state === 'done') return null;
  return (
    <Badge
      icon="cloud-upload-outline"
      label={
        state === 'uploading' ? t('common:percent', { percent: Math.round(progress * 100) }) : t(`upload.${state}`)
      }
    />
  );
};

export default UploadBadge;
