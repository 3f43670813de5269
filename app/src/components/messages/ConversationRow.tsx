import type { Conversation } from '@pleat/core/api/messages';
import { localDay } from '@pleat/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useMessageSummary } from '../../hooks/useMessageSummary.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Avatar from '../common/Avatar.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { conversation: Conversation; onPress: () => void };

const ConversationRow = ({
  conversation: { kind, title, others, lastMessage, unread },
  onPress,
}: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const viewerId = useProfile().id;
  const summaryOf = useMessageSummary();
  const dayLabel = useDayLabel();
  const today = useToday();

  const whenOf = (stamp: string): string => {
    const day = localDay(new Date(stamp));
    return day === today ? t('time', { at: stamp }) : dayLabel(day);
  };
  const lastLine = (): string => {
    if (!lastMessage) return t('nothingSaid');
    const line = summaryOf(lastMessage);
    if (lastMessage.sender.id === viewerId) return t('ownLine', { line });
    return kind === 'trip' ? t('namedLine', { name: lastMessage.sender.displayName, line }) : line;
  };

  return (
    <Touchable onPress={onPress} style={styles.card}>
      {kind === 'direct' && others[0] ? <Avatar member={others[0]} /> : <IconDisc icon="bag-suitcase-outline" />}
      <View style={styles.words}>
        <View style={styles.line}>
          <AppText variant="cardTitle" numberOfLines={1} style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {lastMessage && whenOf(lastMessage.createdAt)}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText
            variant={unread ? 'chip' : 'detail'}
            tone={unread ? 'ink' : 'secondary'}
            numberOfLines={1}
            style={styles.fill}
          >
            {lastLine()}
          </AppText>
          {unread > 0 && (
            <View role="img" aria-label={t('unread', { count: unread })} style={styles.unread}>
              <AppText variant="caption">{unread}</AppText>
            </View>
          )}
        </View>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    marginBottom: space.md,
    padding: space.md,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  words: { flex: 1, gap: space.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  unread: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});

export default ConversationRow;
