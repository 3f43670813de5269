import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';

type Props = {
  children: ReactNode;
  /** Shares the width by the labels' lengths, so that none wraps. */
  fitted?: boolean;
};

/** Buttons side by side, in equal widths. */
const ButtonRow = ({ children, fitted }: Props): ReactElement => (
  <View style={styles.row}>
    {Children.map(children, (child) => child && <View style={fitted ? styles.fitted : styles.cell}>{child}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cell: { flex: 1 },
  fitted: { flexGrow: 1, flexShrink: 1 },
});

export default ButtonRow;
