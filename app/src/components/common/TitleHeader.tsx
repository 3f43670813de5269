import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from './AppText.tsx';

type Props = { title: string; children?: ReactNode };

/** A tab's large title, with its buttons on the right. */
const TitleHeader = ({ title, children }: Props): ReactElement => (
  <View style={styles.header}>
    <AppText variant="title" role="heading" numberOfLines={1} style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gutter,
    paddingRight: space.sm,
    paddingVertical: space.sm,
  },
  title: { flex: 1 },
});

export default TitleHeader;
