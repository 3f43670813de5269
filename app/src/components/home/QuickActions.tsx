import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Touchable from '../common/Touchable.tsx';

const QuickActions = (): ReactElement => {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const actions = [
    { icon: 'camera-plus-outline', label: t('actions.addPiece'), open: () => navigation.navigate('AddPiece') },
    { icon: 'chat-processing-outline', label: t('actions.askAi'), open: () => navigation.navigate('StylistChat') },
    { icon: 'calendar-week-outline', label: t('actions.styleWeek'), open: () => navigation.navigate('StyleWeek') },
  ] as const;

  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, open }) => (
        <Touchable key={label} aria-label={label} onPress={open} style={styles.tile}>
          <IconDisc icon={icon} />
          <AppText variant="chip" centered>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
});

export default QuickActions;
