import { missingCategories } from '@pleat/core/stylist/missing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import DetailHeader from '../components/common/DetailHeader.tsx';
import Loading from '../components/common/Loading.tsx';
import Screen from '../components/common/Screen.tsx';
import MissingPieces from '../components/stylist/MissingPieces.tsx';
import WeekForm from '../components/stylist/WeekForm.tsx';
import WeekPreview from '../components/stylist/WeekPreview.tsx';
import { useRecords } from '../hooks/useRecords.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';
import { useWeekStyling } from '../hooks/useWeekStyling.ts';

const StyleWeekScreen = (): ReactElement => {
  const { t } = useTranslation('stylist');
  const loaded = useFirstPullDone();
  const week = useWeekStyling();
  const missing = missingCategories(useRecords('piece'));
  return (
    <Screen>
      <DetailHeader title={t('week.title')} />
      {!loaded ? (
        <Loading />
      ) : week.days.length > 0 ? (
        <WeekPreview week={week} />
      ) : missing ? (
        <MissingPieces missing={missing} onLeave={week.request.reset} />
      ) : (
        <WeekForm week={week} />
      )}
    </Screen>
  );
};

export default StyleWeekScreen;
