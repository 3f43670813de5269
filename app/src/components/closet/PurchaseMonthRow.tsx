import dayjs from 'dayjs';
import { range } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useToday.ts';
import Button from '../common/Button.tsx';
import DetailRow from '../common/DetailRow.tsx';
import PickerList from '../common/PickerList.tsx';
import PickerSheet from '../common/PickerSheet.tsx';

type Props = { value: string | null; onChange: (month: string | null) => void };

const yearsBack = 60;

const PurchaseMonthRow = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'common']);
  const today = dayjs(useToday());
  const [year, setYear] = useState<number | null>(null);
  const years = range(yearsBack).map((back) => ({ value: today.year() - back, label: String(today.year() - back) }));

  const monthsOf = (shown: number): { value: string; label: string }[] =>
    range(shown === today.year() ? today.month() + 1 : 12)
      .map((month) => dayjs(new Date(shown, month)))
      .map((month) => ({ value: month.format('YYYY-MM'), label: month.format('MMMM') }));

  const finish = (month: string | null): void => {
    setYear(null);
    onChange(month);
  };

  return (
    <>
      <DetailRow
        label={t('field.purchased')}
        value={value ? dayjs(value).format('MMMM YYYY') : t('common:notSet')}
        onPress={() => setYear(dayjs(value ?? today).year())}
      />
      {year !== null && (
        <PickerSheet
          title={t('field.purchased')}
          onClose={() => setYear(null)}
          footer={!!value && <Button kind="secondary" label={t('common:clear')} onPress={() => finish(null)} />}
        >
          <PickerList label={t('form.year')} options={years} value={year} onChange={setYear} />
          <PickerList shaded label={t('form.month')} options={monthsOf(year)} value={value} onChange={finish} />
        </PickerSheet>
      )}
    </>
  );
};

export default PurchaseMonthRow;
