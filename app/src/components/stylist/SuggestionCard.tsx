import type { Suggestion } from '@pleat/core/api/stylist';
import type { ReactElement } from 'react';
import { useRecord } from '../../hooks/useRecords.ts';
import Badge from '../common/Badge.tsx';
import OptionCard from '../common/OptionCard.tsx';
import PieceThumbnail from './PieceThumbnail.tsx';

type Props = { suggestion: Suggestion; onPress: () => void };

const SuggestionCard = ({ suggestion: { text, score, addPieceId, removePieceId }, onPress }: Props): ReactElement => {
  const piece = useRecord('piece', addPieceId ?? removePieceId);
  return (
    <OptionCard
      leading={piece ? <PieceThumbnail piece={piece} /> : 'hanger'}
      title={piece?.name ?? text}
      description={piece && text}
      trailing={<Badge icon="arrow-up" label={score.toFixed(1)} />}
      onPress={onPress}
    />
  );
};

export default SuggestionCard;
