import type { ChatThread } from '@pleat/core/api/stylistChat';
import { localDay } from '@pleat/core/dates';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import IconButton from '../common/IconButton.tsx';
import OptionCard from '../common/OptionCard.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { thread: ChatThread; onOpen: () => void; onDelete: () => unknown };

const ThreadRow = ({ thread, onOpen, onDelete }: Props): ReactElement => {
  const { t } = useTranslation('chat');
  const dayLabel = useDayLabel();
  return (
    <View style={styles.row}>
      <View style={styles.card}>
        <OptionCard
          leading={thread.pieceIds.length > 0 ? <OutfitCover look={thread} style={styles.cover} /> : 'chat-outline'}
          title={thread.title}
          description={dayLabel(localDay(new Date(thread.updatedAt)))}
          onPress={onOpen}
        />
      </View>
      <IconButton icon="trash-can-outline" label={t('threads.delete', { title: thread.title })} onPress={onDelete} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: space.md,
    paddingRight: space.xs,
    borderRadius: radius.tile,
    backgroundColor: colors.tile,
  },
  card: { flex: 1 },
  cover: { width: 48, borderRadius: radius.control, backgroundColor: colors.page },
});

export default ThreadRow;
