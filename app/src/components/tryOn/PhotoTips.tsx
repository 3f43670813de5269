import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import TipsCard from '../common/TipsCard.tsx';

type Props = { folded: boolean };

const PhotoTips = ({ folded }: Props): ReactElement => {
  const { t } = useTranslation('tryOn');
  return (
    <TipsCard title={t('tips.title')} lines={[t('tips.stand'), t('tips.arms'), t('tips.light')]} folded={folded} />
  );
};

export default PhotoTips;
