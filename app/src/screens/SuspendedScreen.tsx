import { userSchema } from '@pleat/core/api/auth';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import DeleteAccountSheet from '../components/account/DeleteAccountSheet.tsx';
import ExportSheet from '../components/account/ExportSheet.tsx';
import Button from '../components/common/Button.tsx';
import DetailRow from '../components/common/DetailRow.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import Screen from '../components/common/Screen.tsx';
import { useApi } from '../hooks/useApi.ts';
import { useErrorMessage } from '../hooks/useErrorMessage.ts';
import { useSession } from '../hooks/useSession.ts';
import { toast } from '../stores/overlays.ts';
import { gutter } from '../styles/metrics.ts';

const SuspendedScreen = (): ReactElement => {
  const { t } = useTranslation(['auth', 'account']);
  const api = useApi();
  const messageOf = useErrorMessage();
  const { token, signIn, signOut } = useSession((session) => session);
  const [sheet, setSheet] = useState<'export' | 'delete'>();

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
      <View style={styles.ownData}>
        <DetailRow label={t('account:export.title')} onPress={() => setSheet('export')} />
        <DetailRow danger label={t('account:delete.title')} onPress={() => setSheet('delete')} />
      </View>
      {sheet === 'export' && <ExportSheet onClose={() => setSheet(undefined)} />}
      {sheet === 'delete' && <DeleteAccountSheet onClose={() => setSheet(undefined)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  ownData: { padding: gutter },
});

export default SuspendedScreen;
