import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../styles/metrics.ts';
import Chip from '../common/Chip.tsx';

type Props = { messages: string[]; held: boolean; onAsk: (text: string) => void; centered?: boolean };

/** Messages that one tap sends. */
const Suggestions = ({ messages, held, onAsk, centered }: Props): ReactElement => (
  <View style={[styles.chips, centered && styles.centered]}>
    {messages.map((message) => (
      <Chip key={message} label={message} disabled={held} onPress={() => onAsk(message)} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chips: { alignSelf: 'stretch', flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  centered: { justifyContent: 'center' },
});

export default Suggestions;
