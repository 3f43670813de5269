import type { Outfit } from '@pleat/core/records/outfit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Icon from '../common/Icon.tsx';
import Notice from '../common/Notice.tsx';
import OptionCard from '../common/OptionCard.tsx';
import PublishSheet from './PublishSheet.tsx';

type Props = { outfit: Outfit };

/** Says who can see an outfit, and leads to changing that. */
const VisibilityCard = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const [open, setOpen] = useState(false);
  const { visibility, publishedAt, hiddenAt } = outfit;

  if (hiddenAt && visibility === 'private')
    return <Notice inline icon="eye-off-outline" message={t('publish.hidden')} />;
  const hint = visibility === 'public' && !publishedAt ? t('publish.waiting') : t(`publish.${visibility}.hint`);
  return (
    <>
      <OptionCard
        leading={visibility === 'public' ? 'earth' : 'lock-outline'}
        title={t(`publish.${visibility}.title`)}
        description={hiddenAt ? t('publish.hidden') : hint}
        trailing={<Icon name="chevron-right" />}
        onPress={() => setOpen(true)}
      />
      {open && <PublishSheet outfit={outfit} onClose={() => setOpen(false)} />}
    </>
  );
};

export default VisibilityCard;
