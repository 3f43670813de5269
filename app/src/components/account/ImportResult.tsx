import type { AccountImport } from '@pleat/core/api/account';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import account from '../../locales/en/account.json';
import DetailRow from '../common/DetailRow.tsx';
import EmptyState from '../common/EmptyState.tsx';

type Props = { added: AccountImport['added'] };

const kinds = Object.keys(account.kinds) as (keyof typeof account.kinds)[];

const ImportResult = ({ added }: Props): ReactElement => {
  const { t } = useTranslation('account');
  const outcome = Object.keys(added).length > 0 ? 'done' : 'nothingNew';
  return (
    <View>
      <EmptyState icon="check" title={t(`import.${outcome}.title`)} message={t(`import.${outcome}.message`)} />
      {kinds.map(
        (kind) =>
          !!added[kind] && <DetailRow key={kind} label={t(`kinds.${kind}`)} value={added[kind].toLocaleString()} />,
      )}
    </View>
  );
};

export default ImportResult;
