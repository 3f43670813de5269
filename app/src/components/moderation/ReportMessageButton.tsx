import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../common/Button.tsx';
import ReportSheet from './ReportSheet.tsx';

type Props = { messageId: string; onDone: () => void };

/** Shown under a held message. Holding also selects its text, so that alone must not open a sheet. */
const ReportMessageButton = ({ messageId, onDone }: Props): ReactElement => {
  const { t } = useTranslation('moderation');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" icon="flag-outline" label={t('report.title.message')} onPress={() => setOpen(true)} />
      {open && <ReportSheet targetType="message" targetId={messageId} onClose={onDone} />}
    </>
  );
};

export default ReportMessageButton;
