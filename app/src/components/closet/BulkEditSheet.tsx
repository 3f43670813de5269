import { limits } from '@pleat/core/limits';
import type { Piece, PieceFields } from '@pleat/core/records/piece';
import { difference, intersection, union } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKnownTags } from '../../hooks/useKnownTags.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import Sheet from '../common/Sheet.tsx';
import TagEditor from '../common/TagEditor.tsx';

export type BulkField = 'laundry' | 'seasons' | 'tags';

type Props = {
  field: BulkField;
  pieces: readonly Piece[];
  onApply: (changesFor: (piece: Piece) => Partial<PieceFields>) => Promise<void>;
  onClose: () => void;
};

const sharedBy = <T,>(lists: T[][]): T[] => lists.reduce((shared, list) => intersection(shared, list));

const BulkEditSheet = ({ field, pieces, onApply, onClose }: Props): ReactElement => {
  const { t } = useTranslation('closet');
  const terms = useTerms();
  const knownTags = useKnownTags('piece');
  const sharedTags = sharedBy(pieces.map((piece) => piece.tags));
  const [tags, setTags] = useState(sharedTags);
  const [seasons, setSeasons] = useState(() => sharedBy(pieces.map((piece) => piece.seasons)));
  const label = t(`field.${field}`);

  const retag = (piece: Piece): Partial<PieceFields> => ({
    tags: union(difference(piece.tags, difference(sharedTags, tags)), tags).slice(0, limits.tags),
  });

  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        field !== 'laundry' && (
          <Button
            label={t('bulk.apply', { count: pieces.length })}
            onPress={() => onApply(field === 'tags' ? retag : () => ({ seasons }))}
          />
        )
      }
    >
      <AppText variant="detail" tone="secondary">
        {t(`bulk.hint.${field}`)}
      </AppText>
      {field === 'laundry' && (
        <ChipGroup
          hideLabel
          label={label}
          options={terms.laundryStates}
          value={null}
          onChange={(laundry) => void onApply(() => ({ laundry }))}
        />
      )}
      {field === 'seasons' && (
        <ChipGroup multiple hideLabel label={label} options={terms.seasons} value={seasons} onChange={setSeasons} />
      )}
      {field === 'tags' && <TagEditor tags={tags} known={knownTags} onChange={setTags} />}
    </Sheet>
  );
};

export default BulkEditSheet;
