import type { Look } from '@pleat/core/api/stylist';
import type { Brief } from '@pleat/core/stylist/wardrobe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePieces } from '../../hooks/usePieces.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import Notice from '../common/Notice.tsx';
import Section from '../common/Section.tsx';
import TipsCard from '../common/TipsCard.tsx';
import SwapSheet from './SwapSheet.tsx';

type Props = { look: Look; brief: Brief; onChange: (look: Look) => void };

/** A proposed look's pieces, each of which can be swapped, with the reasons for it. */
const LookDetails = ({ look, brief, onChange }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const pieces = usePieces(look.pieceIds);
  const [swappingId, setSwappingId] = useState<string | null>(null);
  return (
    <>
      <Section title={t('look.pieces')} hint={t('look.swapHint')}>
        <PieceStrip pieces={pieces} onPress={({ id }) => setSwappingId(id)} />
      </Section>
      {look.notes.map((note) => (
        <Notice key={note} inline message={note} />
      ))}
      {look.reasons.length > 0 && <TipsCard title={t('look.reasons')} lines={look.reasons} />}
      {!!swappingId && (
        <SwapSheet
          pieceIds={look.pieceIds}
          pieceId={swappingId}
          brief={brief}
          onSwap={(swap) => onChange(swap.look)}
          onClose={() => setSwappingId(null)}
        />
      )}
    </>
  );
};

export default LookDetails;
