import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';

type Props = { children: ReactNode };

/** Buttons side by side, in equal widths. */
const ButtonRow = ({ children }: Props): ReactElement => (
  <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cell: { flex: 1 },
});

export default ButtonRow;
