import { limits } from '@pleat/core/limits';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Canvas } from '../../hooks/useCanvas.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import Sheet from '../common/Sheet.tsx';
import TextField from '../common/TextField.tsx';

type Props = { canvas: Canvas; onClose: () => void };

const SaveOutfitSheet = ({ canvas, onClose }: Props): ReactElement => {
  const { t } = useTranslation(['canvas', 'outfits', 'common']);
  const terms = useTerms();
  return (
    <Sheet
      title={t('save')}
      onClose={onClose}
      footer={<Button label={t('common:save')} busy={canvas.savedItems !== null} onPress={canvas.save} />}
    >
      <TextField
        label={t('outfits:field.name')}
        placeholder={canvas.suggestedName}
        maxLength={limits.nameLength}
        returnKeyType="done"
        value={canvas.details.name}
        onChangeText={(name) => canvas.describe({ name })}
      />
      <ChipGroup
        label={t('outfits:field.occasion')}
        options={terms.occasions}
        value={canvas.details.occasion}
        onChange={(occasion) => canvas.describe({ occasion })}
        onClear={() => canvas.describe({ occasion: null })}
      />
    </Sheet>
  );
};

export default SaveOutfitSheet;
