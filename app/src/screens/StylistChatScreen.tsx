import type { ChatTurn } from '@pleat/core/api/stylistChat';
import { useNavigation, type NavigationProp, type StaticScreenProps } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AiStatus from '../components/ai/AiStatus.tsx';
import AboveKeyboard from '../components/chat/AboveKeyboard.tsx';
import Composer from '../components/chat/Composer.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Notice from '../components/common/Notice.tsx';
import QueryState from '../components/common/QueryState.tsx';
import Screen from '../components/common/Screen.tsx';
import Transcript from '../components/stylistChat/Transcript.tsx';
import { useLeaveGuard } from '../hooks/useLeaveGuard.ts';
import { useOnline } from '../hooks/useOnline.ts';
import { useStylistChat } from '../hooks/useStylistChat.ts';
import { gutter, space } from '../styles/metrics.ts';

type Params = { threadId?: string } | undefined;

const StylistChatScreen = ({ route }: StaticScreenProps<Params>): ReactElement => {
  const { t } = useTranslation('chat');
  const navigation = useNavigation<NavigationProp<{ StylistChat: Params; StylistThreads: undefined }, 'StylistChat'>>();
  const threadId = route.params?.threadId;
  const openThread = useCallback((id: string | undefined) => navigation.setParams({ threadId: id }), [navigation]);
  const { turns, request, pending, draft, setDraft, sendDraft, ask } = useStylistChat(threadId, openThread);
  const online = useOnline();
  const waiting = request.status === 'waiting';
  const held = waiting || !online || (threadId !== undefined && !turns.data);
  useLeaveGuard(draft.trim() !== '');

  const transcript = (said: ChatTurn[]): ReactElement => (
    <Transcript
      key={threadId}
      turns={said}
      pending={pending}
      held={held}
      onAsk={ask}
      onEarlier={turns.hasNextPage ? turns.fetchNextPage : undefined}
    />
  );

  return (
    <Screen>
      <DetailHeader title={t('title')}>
        {!!threadId && (
          <IconButton
            icon="square-edit-outline"
            label={t('new')}
            disabled={waiting}
            onPress={() => openThread(undefined)}
          />
        )}
        <IconButton
          icon="history"
          label={t('threads.title')}
          disabled={waiting}
          onPress={() => navigation.navigate('StylistThreads')}
        />
      </DetailHeader>
      {!online && <Notice icon="cloud-off-outline" message={t('offline')} />}
      <AboveKeyboard>
        {threadId ? <QueryState query={turns}>{transcript}</QueryState> : transcript([])}
        {online && (waiting || request.status === 'failed') && (
          <View style={styles.status}>
            <AiStatus request={request} />
          </View>
        )}
        <Composer value={draft} onChange={setDraft} onSend={sendDraft} placeholder={t('placeholder')} held={held} />
      </AboveKeyboard>
    </Screen>
  );
};

const styles = StyleSheet.create({ status: { paddingHorizontal: gutter, paddingVertical: space.sm } });

export default StylistChatScreen;
