import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from './Button.tsx';
import ChipGroup, { type Choice } from './ChipGroup.tsx';
import DetailRow from './DetailRow.tsx';
import Sheet from './Sheet.tsx';

type Props<T> = { label: string; options: readonly Choice<T>[]; value: readonly T[]; onChange: (value: T[]) => void };

/** A detail row for any number of choices, made in a sheet. */
const ChoicesRow = <T extends string>(props: Props<T>): ReactElement => {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const chosen = props.value.map((value) => props.options.find((option) => option.value === value)?.label);
  return (
    <>
      <DetailRow label={props.label} value={chosen.join(', ') || t('notSet')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={props.label} onClose={close} footer={<Button label={t('done')} onPress={close} />}>
          <ChipGroup multiple hideLabel {...props} />
        </Sheet>
      )}
    </>
  );
};

export default ChoicesRow;
