import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../hooks/useAccount.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import type { UnsentMessage } from '../../services/storage/LocalStore.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import MessageContent from './MessageContent.tsx';

type Props = { message: UnsentMessage };

/** A message in the outbox: on its way, or refused and the member's to retry or delete. */
const PendingMessage = ({ message: { clientId, text, photo, look, refusal } }: Props): ReactElement => {
  const { t } = useTranslation(['messages', 'common']);
  const { outbox } = useAccount();
  const online = useOnline();
  return (
    <View style={styles.message}>
      <MessageContent own text={text} photo={photo} look={look} />
      {refusal === undefined ? (
        <AppText variant="caption" tone="muted">
          {t(online ? 'sending' : 'waiting')}
        </AppText>
      ) : (
        <>
          <AppText role="alert" variant="caption" tone="danger">
            {t('failed', { reason: refusal })}
          </AppText>
          <View style={styles.choices}>
            <Button kind="plain" label={t('common:delete')} onPress={() => outbox.remove(clientId)} />
            <Button kind="secondary" icon="refresh" label={t('common:retry')} onPress={() => outbox.retry(clientId)} />
          </View>
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'flex-end', gap: space.xs, paddingTop: space.xs },
  choices: { flexDirection: 'row', gap: space.sm },
});

export default PendingMessage;
