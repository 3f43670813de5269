import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../hooks/useAccountDeletion.ts';
import { useAccountExport } from '../../hooks/useAccountExport.ts';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import { confirm } from '../../stores/overlays.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import FieldError from '../common/FieldError.tsx';
import Notice from '../common/Notice.tsx';
import Sheet from '../common/Sheet.tsx';
import TextField from '../common/TextField.tsx';
import TipsCard from '../common/TipsCard.tsx';
import ExportPanel from './ExportPanel.tsx';

type Props = { onClose: () => void };

const losses = ['closet', 'community', 'phones'] as const;

const DeleteAccountSheet = ({ onClose }: Props): ReactElement => {
  const { t } = useTranslation('account');
  const exporting = useAccountExport();
  const deletion = useAccountDeletion();
  const messageOf = useErrorMessage();
  const online = useOnline();
  const [typed, setTyped] = useState('');
  const word = t('delete.word');

  const remove = async (): Promise<void> => {
    const agreed =
      !exporting.unsaved ||
      (await confirm({
        title: t('delete.unsaved.title'),
        message: t('delete.unsaved.message'),
        confirmLabel: t('delete.unsaved.anyway'),
        danger: true,
      }));
    if (agreed) deletion.mutate();
  };

  return (
    <Sheet
      title={t('delete.question')}
      onClose={onClose}
      footer={
        <>
          <TextField
            label={t('delete.type', { word })}
            value={typed}
            onChangeText={setTyped}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <FieldError message={deletion.error && messageOf(deletion.error)} />
          <Button
            kind="danger"
            label={t('delete.confirm')}
            disabled={!online || typed.trim().toLowerCase() !== word.toLowerCase()}
            busy={deletion.isPending}
            onPress={remove}
          />
        </>
      }
    >
      {!online && <Notice inline icon="cloud-off-outline" message={t('delete.offline')} />}
      <AppText variant="detail" tone="secondary">
        {t('delete.keepCopy')}
      </AppText>
      <ExportPanel flow={exporting} kind="secondary" label={t('delete.exportFirst')} />
      <TipsCard title={t('delete.final')} icon="close" lines={losses.map((loss) => t(`delete.losses.${loss}`))} />
    </Sheet>
  );
};

export default DeleteAccountSheet;
