import { pictureForOthers } from '@pleat/core/community/shownToOthers';
import { limits } from '@pleat/core/limits';
import type { Outfit } from '@pleat/core/records/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Canvas } from '../../hooks/useCanvas.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import Sheet from '../common/Sheet.tsx';
import SwitchRow from '../common/SwitchRow.tsx';
import TextField from '../common/TextField.tsx';
import PublishFields from '../explore/PublishFields.tsx';

type Props = { canvas: Canvas; outfit?: Outfit; onClose: () => void };

const SaveOutfitSheet = ({ canvas, outfit, onClose }: Props): ReactElement => {
  const { t } = useTranslation(['canvas', 'outfits', 'explore', 'common']);
  const terms = useTerms();
  const profile = useProfile();
  const { details, board } = canvas;
  const isPublic = details.visibility === 'public';
  const hasPicture = usePieces(board.pieceIds).some(pictureForOthers);

  const show = (on: boolean): void =>
    canvas.describe(
      on
        ? { visibility: 'public', wearPreference: details.wearPreference ?? profile.wearPreference }
        : { visibility: 'private' },
    );

  return (
    <Sheet
      title={t('save')}
      onClose={onClose}
      footer={
        <Button
          label={t('common:save')}
          disabled={isPublic && !hasPicture}
          busy={canvas.savedItems !== null}
          onPress={canvas.save}
        />
      }
    >
      <TextField
        label={t('outfits:field.name')}
        placeholder={canvas.suggestedName}
        maxLength={limits.nameLength}
        returnKeyType="done"
        value={details.name}
        onChangeText={(name) => canvas.describe({ name })}
      />
      <ChipGroup
        scroll={isPublic}
        label={t('outfits:field.occasion')}
        options={terms.occasions}
        value={details.occasion}
        onChange={(occasion) => canvas.describe({ occasion })}
        onClear={() => canvas.describe({ occasion: null })}
      />
      <SwitchRow
        label={t('explore:publish.switch')}
        hint={t('explore:publish.switchHint')}
        value={isPublic}
        onChange={show}
      />
      {isPublic && (
        <PublishFields
          draft={{ ...details, name: details.name.trim() || canvas.suggestedName, items: board.items }}
          saved={outfit}
          onChange={canvas.describe}
        />
      )}
    </Sheet>
  );
};

export default SaveOutfitSheet;
