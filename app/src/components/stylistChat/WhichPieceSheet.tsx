import { pictureOf, type Piece } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { rowHeight } from '../../styles/metrics.ts';
import OptionCard from '../common/OptionCard.tsx';
import Picture from '../common/Picture.tsx';
import Sheet from '../common/Sheet.tsx';

type Props = { pieces: Piece[]; onChoose: (piece: Piece) => void; onClose: () => void };

const WhichPieceSheet = ({ pieces, onChoose, onClose }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  return (
    <Sheet title={t('look.swapWhich')} onClose={onClose}>
      {pieces.map((piece) => (
        <OptionCard
          key={piece.id}
          leading={<Picture url={pictureOf(piece)} style={styles.picture} />}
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

const styles = StyleSheet.create({ picture: { width: rowHeight, height: rowHeight } });

export default WhichPieceSheet;
