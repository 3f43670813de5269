import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.tsx';
import ChipGroup, { type Choice } from './ChipGroup.tsx';
import DetailRow from './DetailRow.tsx';
import Sheet from './Sheet.tsx';

type Props<T> = {
  label: string;
  options: readonly Choice<T>[];
  value: T | null;
  onChange: (value: T) => unknown;
  onClear?: () => unknown;
  clearLabel?: string;
};

/** A detail row that opens its few choices in a sheet. */
const ChoiceRow = <T extends string | number>({
  label,
  options,
  value,
  onChange,
  onClear,
  clearLabel,
}: Props<T>): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (then?: () => unknown): void => {
    setOpen(false);
    then?.();
  };
  return (
    <>
      <DetailRow
        label={label}
        value={options.find((option) => option.value === value)?.label ?? t('notSet')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={label} onClose={() => close()}>
          <ChipGroup
            hideLabel
            label={label}
            options={options}
            value={value}
            onChange={(chosen) => close(() => onChange(chosen))}
            onClear={close}
          />
          {onClear && value !== null && (
            <Button kind="secondary" label={clearLabel ?? t('clear')} onPress={() => close(onClear)} />
          )}
        </Sheet>
      )}
    </>
  );
};

export default ChoiceRow;
