import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import { rowHeight, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Icon from './Icon.tsx';
import Touchable from './Touchable.tsx';

type Props = { label: string; value?: string; onPress?: () => unknown; danger?: boolean };

const DetailRow = ({ label, value, onPress, danger }: Props): ReactElement => {
  const words = (
    <>
      <AppText variant="label" tone={danger ? 'danger' : 'ink'} style={styles.label}>
        {label}
      </AppText>
      <AppText tone="secondary" numberOfLines={2} style={styles.value}>
        {value}
      </AppText>
    </>
  );
  const spoken = value ? `${label}: ${value}` : label;

  if (!onPress)
    return (
      <View accessible role="group" aria-label={spoken} style={styles.row}>
        {words}
      </View>
    );
  return (
    <Touchable aria-label={spoken} onPress={() => onPress()} style={styles.row}>
      {words}
      <Icon name="chevron-right" color={colors.secondary} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: rowHeight, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { maxWidth: '65%' },
  value: { flex: 1, textAlign: 'right' },
});

export default DetailRow;
