import { costPerWear } from '@pleat/core/money/costPerWear';
import { formatMoney } from '@pleat/core/money/format';
import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import Figures from '../common/Figures.tsx';

type Props = { piece: Piece };

const WearFigures = ({ piece }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const dayLabel = useDayLabel();
  const cost = costPerWear(piece);
  return (
    <Figures
      figures={[
        { label: t('wear.count'), value: String(piece.wearCount) },
        { label: t('wear.last'), value: piece.lastWornOn ? dayLabel(piece.lastWornOn) : t('wear.never') },
        ...(cost === null ? [] : [{ label: t('wear.cost'), value: formatMoney(cost, piece.currency) }]),
      ]}
    />
  );
};

export default WearFigures;
