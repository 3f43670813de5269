import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import Card from '../common/Card.tsx';
import EmptyState from '../common/EmptyState.tsx';

type Props = { onChoose: () => void };

const NothingToday = ({ onChoose }: Props): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const state = useRecords('piece').length > 0 ? 'unplanned' : 'noPieces';
  return (
    <Card style={styles.card}>
      <EmptyState
        icon="hanger"
        title={t(`${state}.title`)}
        message={t(`${state}.message`)}
        action={{
          label: t(`${state}.action`),
          onPress: () => (state === 'unplanned' ? navigation.navigate('AiOutfit') : navigation.navigate('AddPiece')),
        }}
      >
        {state === 'unplanned' && (
          <Button kind="plain" label={t('unplanned.choose')} onPress={onChoose} style={styles.choose} />
        )}
      </EmptyState>
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: 0 }, choose: { marginTop: -space.sm, marginBottom: -space.md } });

export default NothingToday;
