import type { Look } from '@pleat/core/api/stylist';
import { rankSwaps } from '@pleat/core/stylist/swaps';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePieces } from '../../hooks/usePieces.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { useStylist } from '../../hooks/useStylist.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import AppText from '../common/AppText.tsx';
import Sheet from '../common/Sheet.tsx';

type Props = {
  pieceIds: string[];
  pieceId: string;
  brief: Brief;
  onSwap: (swap: { pieceId: string; look: Look }) => unknown;
  onClose: () => void;
};

/** The best clean stand-ins for one piece of a look. It is worked out on the phone, so it is free and works offline. */
const SwapSheet = ({ pieceIds, pieceId, brief, onSwap, onClose }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const stylist = useStylist();
  const piece = useRecord('piece', pieceId);
  const [swaps] = useState(() => rankSwaps(stylist, brief, pieceIds, pieceId));
  const options = usePieces(swaps.map((swap) => swap.pieceId));

  const choose = (id: string): void => {
    const swap = swaps.find((option) => option.pieceId === id);
    onClose();
    if (swap) onSwap(swap);
  };

  return (
    <Sheet title={piece ? t('swap.title', { name: piece.name }) : t('swap.replace')} onClose={onClose}>
      <AppText variant="detail" tone="secondary">
        {t(options.length > 0 ? 'swap.hint' : 'swap.none')}
      </AppText>
      <PieceStrip pieces={options} onPress={({ id }) => choose(id)} />
    </Sheet>
  );
};

export default SwapSheet;
