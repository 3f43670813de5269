import type { Piece } from '@pleat/core/records/piece';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import NamedPiece from '../closet/NamedPiece.tsx';
import PieceStrip from '../closet/PieceStrip.tsx';
import Section from '../common/Section.tsx';
import Sheet from '../common/Sheet.tsx';
import TileGrid from '../common/TileGrid.tsx';

type Props = { title: string; hint?: string; pieces: readonly Piece[]; caption?: (piece: Piece) => string };

const inStrip = 6;

/** The head of a list of pieces as a strip, and all of it in a sheet. */
const PieceRanking = ({ title, hint, pieces, caption }: Props): ReactElement | null => {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  if (pieces.length === 0) return null;

  const show = ({ id }: Piece): void => {
    setOpen(false);
    navigation.navigate('Piece', { id });
  };

  const all = { label: t('insights.all', { count: pieces.length }), onPress: () => setOpen(true) };

  return (
    <Section title={title} hint={hint} link={pieces.length > inStrip ? all : undefined}>
      <PieceStrip pieces={pieces.slice(0, inStrip)} caption={caption} />
      {open && (
        <Sheet tall title={title} onClose={() => setOpen(false)}>
          <TileGrid
            items={pieces}
            columns={3}
            renderTile={(piece) => <NamedPiece piece={piece} caption={caption?.(piece)} onPress={() => show(piece)} />}
          />
        </Sheet>
      )}
    </Section>
  );
};

export default PieceRanking;
