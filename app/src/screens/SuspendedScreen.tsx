import { userSchema } from '@pleat/core/api/auth';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../components/common/Button.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import Screen from '../components/common/Screen.tsx';
import { useApi } from '../hooks/useApi.ts';
import { useErrorMessage } from '../hooks/useErrorMessage.ts';
import { useSession } from '../hooks/useSession.ts';
import { toast } from '../stores/overlays.ts';

const SuspendedScreen = (): ReactElement => {
  const { t } = useTranslation('auth');
  const api = useApi();
  const messageOf = useErrorMessage();
  const { token, signIn, signOut } = useSession((session) => session);

  const checkAgain = async (): Promise<void> => {
    try {
      if (token) await signIn(token, await api.get('/me', userSchema));
    } catch (error) {
      toast(messageOf(error));
    }
  };

  return (
    <Screen>
      <EmptyState
        icon="account-lock-outline"
        title={t('suspended.title')}
        message={t('suspended.message')}
        action={{ label: t('suspended.check'), onPress: checkAgain }}
      >
        <Button kind="plain" label={t('suspended.signOut')} onPress={signOut} />
      </EmptyState>
    </Screen>
  );
};

export default SuspendedScreen;
