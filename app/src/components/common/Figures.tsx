import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, touchTarget } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Card from './Card.tsx';
import Touchable from './Touchable.tsx';

type Props = { figures: readonly { label: string; value: string; onPress?: () => void }[] };

/** Two or three headline numbers, side by side. */
const Figures = ({ figures }: Props): ReactElement => (
  <Card style={styles.card}>
    {figures.map(({ label, value, onPress }) => {
      const words = (
        <>
          <AppText variant="button" centered>
            {value}
          </AppText>
          <AppText variant="caption" tone="secondary" centered>
            {label}
          </AppText>
        </>
      );
      return onPress ? (
        <Touchable key={label} onPress={onPress} style={styles.figure}>
          {words}
        </Touchable>
      ) : (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
          {words}
        </View>
      );
    })}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: space.sm, gap: space.xs },
  figure: { flex: 1, minHeight: touchTarget, gap: space.xs },
});

export default Figures;
