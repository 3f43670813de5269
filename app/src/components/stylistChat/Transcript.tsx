import type { ChatAction, ChatTurn } from '@pleat/core/api/stylistChat';
import { memo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { gutter, space, touchTarget } from '../../styles/metrics.ts';
import Bubble from '../chat/Bubble.tsx';
import Button from '../common/Button.tsx';
import EmptyState from '../common/EmptyState.tsx';
import StylistTurn from './StylistTurn.tsx';
import Suggestions from './Suggestions.tsx';

type Props = {
  turns: ChatTurn[];
  /** The message that is being answered. */
  pending?: string;
  held: boolean;
  onAsk: (text: string, action?: ChatAction) => void;
  onEarlier?: () => Promise<unknown>;
};

const questionHeight = touchTarget + space.xl;

const starters = ['today', 'work', 'date', 'rain', 'unworn', 'laundry'] as const;

const Transcript = ({ turns, pending, held, onAsk, onEarlier }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  const scroll = useRef<ScrollView>(null);
  const revealed = useRef<ChatTurn['id']>(undefined);
  const rows: ChatTurn[] = pending ? [...turns, { id: 'pending', role: 'user', text: pending }] : turns;
  const newest = rows.at(-1);

  // A reply can be taller than the screen, so it is shown from its start, under the end of the question.
  const reveal = (turn: ChatTurn, top: number): void => {
    if (turn !== newest || revealed.current === turn.id) return;
    scroll.current?.scrollTo({ y: top - questionHeight, animated: revealed.current !== undefined });
    revealed.current = turn.id;
  };

  return (
    <ScrollView ref={scroll} role="log" keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {onEarlier && <Button kind="plain" label={t('earlier')} onPress={() => onEarlier()} />}
      {rows.map((turn) => (
        <View key={turn.id} onLayout={({ nativeEvent }) => reveal(turn, nativeEvent.layout.y)}>
          {turn.role === 'user' ? (
            <Bubble own>{turn.text}</Bubble>
          ) : (
            <StylistTurn turn={turn} held={held} onAsk={onAsk} />
          )}
        </View>
      ))}
      {newest?.suggestions && <Suggestions messages={newest.suggestions} held={held} onAsk={onAsk} />}
      {!newest && (
        <EmptyState icon="hanger" title={t('empty.title')} message={t('empty.message')}>
          <Suggestions centered messages={starters.map((key) => t(`starters.${key}`))} held={held} onAsk={onAsk} />
        </EmptyState>
      )}
    </ScrollView>
  );
};

const styles = StyleSheet.create({ content: { flexGrow: 1, padding: gutter, gap: space.md } });

export default memo(Transcript);
