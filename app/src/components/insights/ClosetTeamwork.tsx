import { analyzeCloset } from '@pleat/core/stylist/analysis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerived } from '../../hooks/useDerived.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useStylist } from '../../hooks/useStylist.ts';
import TipsCard from '../common/TipsCard.tsx';
import GapProducts from '../shop/GapProducts.tsx';
import PieceRanking from './PieceRanking.tsx';

/** How the closet works together. */
const ClosetTeamwork = (): ReactElement => {
  const { t } = useTranslation('profile');
  const stylist = useStylist();
  const { versatile, orphanIds, gap, estimated } = useDerived(analyzeCloset, stylist);
  const versatilePieces = usePieces(versatile.map(({ pieceId }) => pieceId));
  const orphans = usePieces(orphanIds);
  const looks = (count = 0): string => t(estimated ? 'insights.aboutLooks' : 'insights.looks', { count });

  return (
    <>
      <PieceRanking
        title={t('insights.versatile')}
        pieces={versatilePieces}
        caption={({ id }) => looks(versatile.find(({ pieceId }) => pieceId === id)?.looks)}
      />
      <PieceRanking title={t('insights.orphans')} hint={t('insights.orphansHint')} pieces={orphans} />
      {gap && (
        <TipsCard
          title={t('insights.gap')}
          icon="lightbulb-on-outline"
          lines={[t('insights.gapLine', { name: gap.name, looks: looks(gap.looks) })]}
        />
      )}
      {gap && <GapProducts gap={gap} />}
    </>
  );
};

export default ClosetTeamwork;
