import { recentDays, wearInsights } from '@pleat/core/insights/wearInsights';
import type { Piece } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import AppText from '../common/AppText.tsx';
import EmptyState from '../common/EmptyState.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import CategoryBalance from './CategoryBalance.tsx';
import ClosetTeamwork from './ClosetTeamwork.tsx';
import ColorPalette from './ColorPalette.tsx';
import CostPerWear from './CostPerWear.tsx';
import PieceRanking from './PieceRanking.tsx';

const InsightsPage = (): ReactElement => {
  const { t } = useTranslation(['profile', 'closet', 'common']);
  const navigation = useNavigation();
  const pieces = useRecords('piece');
  const today = useToday();
  const insights = useMemo(() => wearInsights(pieces, today), [pieces, today]);
  // What lies below the fold, where counting looks is the slow part, is drawn after the first frame.
  const drawn = useDeferredValue(true, false);

  if (insights.size === 0) {
    return (
      <EmptyState
        icon="chart-donut"
        title={t('insights.empty')}
        message={t('insights.emptyHint')}
        action={{ label: t('closet:empty.action'), onPress: () => navigation.navigate('AddPiece') }}
      />
    );
  }

  const share = insights.mostWorn.length / insights.size;
  const wears = ({ wearCount }: Piece): string => t('insights.wears', { count: wearCount });

  return (
    <ScrollPage>
      <ProgressCard
        title={t('insights.share')}
        figure={t('common:percent', { percent: Math.floor(share * 100) })}
        progress={share}
      >
        <AppText variant="detail" tone="secondary">
          {t('insights.shareDetail', {
            worn: insights.mostWorn.length,
            count: insights.size,
            recent: insights.wornRecently,
            days: recentDays,
          })}
        </AppText>
      </ProgressCard>
      <PieceRanking title={t('insights.mostWorn')} pieces={insights.mostWorn} caption={wears} />
      <PieceRanking title={t('insights.leastWorn')} pieces={insights.leastWorn} caption={wears} />
      {drawn && (
        <>
          <PieceRanking title={t('insights.neverWorn')} pieces={insights.neverWorn} />
          {insights.spending.map((spending) => (
            <CostPerWear key={spending.currency} spending={spending} />
          ))}
          <CategoryBalance counts={insights.categories} />
          {insights.palette.length > 0 && <ColorPalette palette={insights.palette} />}
          <ClosetTeamwork />
        </>
      )}
    </ScrollPage>
  );
};

export default InsightsPage;
