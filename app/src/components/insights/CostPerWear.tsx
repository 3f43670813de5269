import type { Spending } from '@pleat/core/insights/wearInsights';
import { costPerWear } from '@pleat/core/money/costPerWear';
import { formatMoney } from '@pleat/core/money/format';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import PieceRanking from './PieceRanking.tsx';

type Props = { spending: Spending };

const CostPerWear = ({ spending: { currency, total, pieces } }: Props): ReactElement => {
  const { t } = useTranslation('profile');
  return (
    <PieceRanking
      title={t('insights.cost', { currency })}
      hint={t('insights.costHint', { count: pieces.length, total: formatMoney(total, currency) })}
      pieces={pieces}
      caption={(piece) => formatMoney(costPerWear(piece) ?? '0', currency)}
    />
  );
};

export default CostPerWear;
