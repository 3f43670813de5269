import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsModerator, useReportCounts } from '../../hooks/useReports.ts';
import Icon from '../common/Icon.tsx';
import OptionCard from '../common/OptionCard.tsx';

/** The way to the reports, which only a moderator sees. */
const QueueLink = (): ReactNode => {
  const { t } = useTranslation('moderation');
  const navigation = useNavigation();
  const isModerator = useIsModerator();
  const { data: counts } = useReportCounts(isModerator);

  return (
    isModerator && (
      <OptionCard
        leading="shield-check-outline"
        title={t('queue.title')}
        description={counts && t('queue.waiting', { count: counts.open })}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('Reports')}
      />
    )
  );
};

export default QueueLink;
