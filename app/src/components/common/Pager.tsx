import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from './AppText.tsx';
import IconButton from './IconButton.tsx';

type Props = { title: string; previousLabel: string; nextLabel: string; onStep: (by: -1 | 1) => void };

const Pager = ({ title, previousLabel, nextLabel, onStep }: Props): ReactElement => (
  <View style={styles.pager}>
    <IconButton icon="chevron-left" label={previousLabel} onPress={() => onStep(-1)} />
    <AppText variant="section" role="heading" aria-live="polite">
      {title}
    </AppText>
    <IconButton icon="chevron-right" label={nextLabel} onPress={() => onStep(1)} />
  </View>
);

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

export default Pager;
