import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import DateSheet, { type DayChoice } from './DateSheet.tsx';
import DetailRow from './DetailRow.tsx';

type Props = DayChoice & { label: string };

const DateRow = ({ label, ...choice }: Props): ReactElement => {
  const { t } = useTranslation();
  const dayLabel = useDayLabel();
  const [open, setOpen] = useState(false);
  return (
    <>
      <DetailRow
        label={label}
        value={choice.value ? dayLabel(choice.value) : t('notSet')}
        onPress={() => setOpen(true)}
      />
      {open && <DateSheet title={label} onClose={() => setOpen(false)} {...choice} />}
    </>
  );
};

export default DateRow;
