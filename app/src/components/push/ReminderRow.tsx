import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAskToNotify } from '../../hooks/usePush.ts';
import { toast } from '../../stores/overlays.ts';
import SwitchRow from '../common/SwitchRow.tsx';

type Props = { value: boolean; onChange: (value: boolean) => unknown };

const ReminderRow = ({ value, onChange }: Props): ReactElement | null => {
  const { t } = useTranslation('profile');
  const askToNotify = useAskToNotify();
  if (!askToNotify) return null;

  const change = async (wanted: boolean): Promise<void> => {
    if (!wanted || (await askToNotify())) onChange(wanted);
    else toast(t('settings.reminderDenied'));
  };

  return <SwitchRow label={t('settings.reminder')} hint={t('settings.reminderHint')} value={value} onChange={change} />;
};

export default ReminderRow;
