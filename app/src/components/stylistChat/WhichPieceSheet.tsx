import type { Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import OptionCard from '../common/OptionCard.tsx';
import Sheet from '../common/Sheet.tsx';
import PieceThumbnail from '../stylist/PieceThumbnail.tsx';

type Props = { pieces: Piece[]; onChoose: (piece: Piece) => void; onClose: () => void };

const WhichPieceSheet = ({ pieces, onChoose, onClose }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  return (
    <Sheet title={t('look.swapWhich')} onClose={onClose}>
      {pieces.map((piece) => (
        <OptionCard
          key={piece.id}
          leading={<PieceThumbnail piece={piece} />}
          title={piece.name}
          onPress={() => {
            onClose();
            onChoose(piece);
          }}
        />
      ))}
    </Sheet>
  );
};

export default WhichPieceSheet;
