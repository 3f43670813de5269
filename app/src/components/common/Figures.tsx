import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';
import Card from './Card.tsx';

type Props = { figures: readonly { label: string; value: string }[] };

/** Two or three headline numbers, side by side. */
const Figures = ({ figures }: Props): ReactElement => (
  <Card style={styles.card}>
    {figures.map(({ label, value }) => (
      <View key={label} accessible role="group" aria-label={`${label}: ${value}`} style={styles.figure}>
        <AppText variant="button" centered>
          {value}
        </AppText>
        <AppText variant="caption" tone="secondary" centered>
          {label}
        </AppText>
      </View>
    ))}
  </Card>
);

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: space.sm, gap: space.xs },
  figure: { flex: 1, gap: space.xs },
});

export default Figures;
