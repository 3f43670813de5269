import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { NotSaved } from '../../services/sync/queue.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Card from '../common/Card.tsx';
import Notice from '../common/Notice.tsx';
import UnsavedWrite from './UnsavedWrite.tsx';

type Props = { item: NotSaved; onRetry: () => unknown; onDiscard: () => unknown };

const NotSavedCard = ({ item, onRetry, onDiscard }: Props): ReactElement => {
  const { t } = useTranslation(['sync', 'common']);
  const [refused, ...dependants] = item.entries;
  return (
    <Card style={styles.card}>
      <UnsavedWrite entry={refused} />
      <Notice inline icon="alert-circle-outline" message={item.message} />
      {dependants.length > 0 && (
        <Card style={styles.dependants}>
          <AppText variant="caption" tone="secondary">
            {t('notSaved.dependants', { count: dependants.length })}
          </AppText>
          {dependants.map((entry) => (
            <UnsavedWrite key={entry.position} entry={entry} />
          ))}
        </Card>
      )}
      <ButtonRow>
        <Button kind="plain" label={t('notSaved.discard')} onPress={onDiscard} />
        <Button label={t('common:retry')} onPress={onRetry} />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { marginTop: space.lg },
  dependants: { padding: space.md, backgroundColor: colors.page },
});

export default NotSavedCard;
