import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '../../hooks/useEdits.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import BanPairSheet from './BanPairSheet.tsx';

type Props = {
  pieceIds: string[];
  kind?: 'secondary' | 'plain';
  onRejected: () => void;
  onBanned?: (pair: string[]) => void;
};

/** The two ways to turn a proposed look down, both of which the stylist remembers. */
const LookFeedback = ({ pieceIds, kind = 'secondary', onRejected, onBanned }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const edits = useEdits();
  const [banning, setBanning] = useState(false);

  const reject = async (): Promise<void> => {
    await edits.create('feedback', { kind: 'rejected', pieceIds });
    onRejected();
    toast(t('outfit.rejected'));
  };

  return (
    <>
      <ButtonRow>
        <Button kind={kind} icon="thumb-down-outline" label={t('outfit.reject')} onPress={reject} />
        <Button kind={kind} icon="link-off" label={t('ban.title')} onPress={() => setBanning(true)} />
      </ButtonRow>
      {banning && <BanPairSheet pieceIds={pieceIds} onBanned={onBanned} onClose={() => setBanning(false)} />}
    </>
  );
};

export default LookFeedback;
