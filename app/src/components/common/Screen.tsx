import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/colors.ts';

type Props = { children: ReactNode };

/** The page, clear of the status bar and, where no tab bar covers it, of the home bar. */
const Screen = ({ children }: Props): ReactElement => {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(TabBarLayoutContext) !== undefined;
  return (
    <View style={[styles.page, { paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }]}>
      <View style={styles.page}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, backgroundColor: colors.page } });

export default Screen;
