import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/useSession.ts';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';
import Loading from '../common/Loading.tsx';
import Screen from '../common/Screen.tsx';

type Props = { failure?: { message: string; retry: () => unknown } };

/** Stands in for the whole app while the member's account is on its way, or cannot be had. */
const AccountWait = ({ failure }: Props): ReactElement => {
  const { t } = useTranslation(['sync', 'common']);
  const signOut = useSession((session) => session.signOut);
  return (
    <Screen>
      {failure ? (
        <EmptyState
          icon="wardrobe-outline"
          title={t('opening.title')}
          message={failure.message}
          action={{ label: t('common:retry'), onPress: failure.retry }}
        >
          <Button kind="plain" label={t('signOut.confirm')} onPress={signOut} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
};

export default AccountWait;
