import type { Conversation, Message } from '@pleat/core/api/messages';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useRecords.ts';
import { useOthers } from '../../hooks/useThread.ts';
import type { ThreadRow } from '../../services/messages/rows.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ReportSheet from '../moderation/ReportSheet.tsx';
import PendingMessage from './PendingMessage.tsx';
import SentMessage from './SentMessage.tsx';

type Props = { conversation?: Conversation; rows: ThreadRow[]; onEarlier?: () => Promise<void> };

/** Scrolled further up than this, the member is reading history, and is left there. */
const followDistance = 120;

const MessageList = ({ conversation, rows, onEarlier }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const viewerId = useProfile().id;
  const others = useOthers(conversation);
  const earlier = useMutation({ mutationFn: async () => onEarlier?.() });
  const [reportedId, setReportedId] = useState<string>();
  const list = useRef<FlashListRef<ThreadRow>>(null);
  const scroll = useRef({ following: true, offset: 0 });
  const group = conversation?.kind === 'trip';
  const typists = others.filter(({ typing }) => typing);
  const newestOwn = rows.findLast((row) => 'message' in row && row.message.sender.id === viewerId);
  const newestUnsent = rows.findLast((row) => 'unsent' in row)?.key;

  const follow = (): void => {
    if (scroll.current.following) list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  };
  useEffect(() => {
    if (!newestUnsent) return;
    scroll.current.following = true;
    follow();
  }, [newestUnsent]);

  const receiptOf = ({ seq }: Message): string => {
    const count = others.filter(({ readSeq }) => readSeq >= seq).length;
    if (count === 0) return t('sent');
    return group ? t('readBy', { count }) : t('read');
  };

  const renderRow = ({ item }: { item: ThreadRow }): ReactElement => {
    if ('unsent' in item) return <PendingMessage message={item.unsent} />;
    const { key, ...row } = item;
    const receipt = key === newestOwn?.key ? receiptOf(row.message) : undefined;
    return (
      <SentMessage
        {...row}
        own={row.message.sender.id === viewerId}
        named={group}
        receipt={receipt}
        onReport={setReportedId}
      />
    );
  };

  return (
    <View role="log" onLayout={follow} style={styles.thread}>
      <FlashList
        ref={list}
        data={rows}
        keyExtractor={({ key }) => key}
        renderItem={renderRow}
        maintainVisibleContentPosition={{ startRenderingFromBottom: true }}
        onContentSizeChange={follow}
        onScroll={({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
          const nearEnd = contentSize.height - layoutMeasurement.height - contentOffset.y < followDistance;
          const { following, offset } = scroll.current;
          scroll.current = { following: nearEnd || (following && contentOffset.y >= offset), offset: contentOffset.y };
        }}
        onStartReached={() => onEarlier && !earlier.isPending && earlier.mutate()}
        ListHeaderComponent={
          onEarlier && <Button kind="plain" label={t('earlier')} busy={earlier.isPending} onPress={earlier.mutate} />
        }
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      <AppText variant="caption" tone="secondary" numberOfLines={1} style={styles.typing}>
        {typists[0] ? t('typing', { count: typists.length, name: typists[0].displayName }) : ''}
      </AppText>
      {reportedId !== undefined && (
        <ReportSheet targetType="message" targetId={reportedId} onClose={() => setReportedId(undefined)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  thread: { flex: 1 },
  content: { paddingHorizontal: gutter },
  typing: { minHeight: space.xl, paddingHorizontal: gutter, paddingVertical: space.xs },
});

export default MessageList;
