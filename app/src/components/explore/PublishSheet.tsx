import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import { pictureForOthers } from '@pleat/core/community/shownToOthers';
import type { Outfit } from '@pleat/core/records/outfit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../hooks/useAccount.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Sheet from '../common/Sheet.tsx';
import PublishFields from './PublishFields.tsx';

type Props = { outfit: Outfit; onClose: () => void };

const PublishSheet = ({ outfit, onClose }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const edits = useEdits();
  const { flush } = useAccount();
  const profile = useProfile();
  const hasPicture = usePieces(pieceIdsOf(outfit)).some(pictureForOthers);
  // Read once, so that saving new tags can't publish a look that another phone has withdrawn meanwhile.
  const [visibility] = useState(outfit.visibility);
  const [changes, setChanges] = useState<Partial<Outfit>>(
    visibility === 'public'
      ? {}
      : { visibility: 'public', wearPreference: outfit.wearPreference ?? profile.wearPreference },
  );

  const save = async (fields: Partial<Outfit>): Promise<void> => {
    await edits.update('outfit', outfit.id, fields);
    onClose();
  };

  const withdraw = async (): Promise<void> => {
    await save({ visibility: 'private' });
    toast(t((await flush()) ? 'publish.withdrawn' : 'publish.withdrawnLater'));
  };

  return (
    <Sheet
      title={t(`publish.${visibility}.sheet`)}
      onClose={onClose}
      footer={
        <ButtonRow>
          {visibility === 'public' && (
            <Button
              kind="secondary"
              icon="lock-outline"
              label={t('publish.withdraw')}
              onPress={withdraw}
              style={styles.tall}
            />
          )}
          <Button
            label={t(`publish.${visibility}.confirm`)}
            disabled={visibility === 'private' && !hasPicture}
            onPress={() => save(changes)}
          />
        </ButtonRow>
      }
    >
      <PublishFields
        draft={{ ...outfit, ...changes }}
        saved={outfit}
        onChange={(more) => setChanges({ ...changes, ...more })}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({ tall: { flexGrow: 1 } });

export default PublishSheet;
