import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/colors.ts';
import Sheet from './Sheet.tsx';

type Props = { title: string; onClose: () => void; footer?: ReactNode; children: ReactNode };

/** A sheet of one or two `PickerList`s, side by side. */
const PickerSheet = ({ children, ...sheet }: Props): ReactElement => (
  <Sheet tall {...sheet}>
    <View style={styles.lists}>{children}</View>
  </Sheet>
);

const styles = StyleSheet.create({
  lists: { flex: 1, flexDirection: 'row', borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.divider },
});

export default PickerSheet;
