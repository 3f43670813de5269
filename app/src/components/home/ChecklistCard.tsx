import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Checklist } from '../../hooks/useChecklist.ts';
import { colors } from '../../styles/colors.ts';
import AppText from '../common/AppText.tsx';
import Icon from '../common/Icon.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { checklist: Checklist };

/** It goes once every step is done, or the member hides it. */
const ChecklistCard = ({ checklist: { steps, doneCount, figure, dismissed } }: Props): ReactElement | null => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const next = steps.find(({ done }) => !done);
  if (dismissed || !next) return null;
  return (
    <Touchable
      aria-label={t('start.card', { figure, step: next.title })}
      onPress={() => navigation.navigate('GetStarted')}
    >
      <ProgressCard title={t('start.title')} figure={figure} progress={doneCount / steps.length}>
        <View style={styles.next}>
          <AppText variant="detail" tone="secondary" style={styles.words}>
            {t('start.next', { step: next.title })}
          </AppText>
          <Icon name="chevron-right" size={20} color={colors.secondary} />
        </View>
      </ProgressCard>
    </Touchable>
  );
};

const styles = StyleSheet.create({ next: { flexDirection: 'row', alignItems: 'center' }, words: { flex: 1 } });

export default ChecklistCard;
