import { profileFields } from '@pleat/core/records/profile';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import Button from '../common/Button.tsx';
import InputRow from '../common/InputRow.tsx';

type Props = { value: string; onChange: (name: string) => Promise<void> };

const NameRow = ({ value, onChange }: Props): ReactElement => {
  const { t } = useTranslation('profile');
  const [typed, setTyped] = useState<string | null>(null);
  const name = profileFields.shape.displayName.safeParse(typed ?? value).data;
  useLeaveGuard(name !== value);

  const save = async (): Promise<void> => {
    if (!name) return;
    await onChange(name);
    setTyped(null);
  };

  return (
    <>
      <InputRow
        label={t('settings.name')}
        autoComplete="name"
        value={typed ?? value}
        onChangeText={setTyped}
        onSubmitEditing={() => void save()}
        error={name ? undefined : t('settings.nameLength')}
      />
      {name !== value && <Button label={t('settings.saveName')} disabled={!name} onPress={save} />}
    </>
  );
};

export default NameRow;
