import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecords } from '../../hooks/useRecords.ts';
import Card from '../common/Card.tsx';
import EmptyState from '../common/EmptyState.tsx';

const NothingToday = (): ReactElement => {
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
      />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { padding: 0 } });

export default NothingToday;
