import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import type { SentRow } from '../../services/messages/rows.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import MessageContent from './MessageContent.tsx';

type Props = Omit<SentRow, 'key'> & {
  own: boolean;
  /** In a group, each run says who wrote it. */
  named: boolean;
  /** Sent or read, under the member's newest message. */
  receipt?: string;
  onReport: (messageId: string) => void;
};

const missingPart = ({
  hidden,
  text,
  imageUrl,
  outfitId,
  look,
}: SentRow['message']): 'hidden' | 'lookGone' | 'photoGone' | undefined => {
  if (hidden) return 'hidden';
  if (outfitId) return look ? undefined : 'lookGone';
  return text || imageUrl ? undefined : 'photoGone';
};

const SentMessage = ({ message, day, startsRun, endsRun, own, named, receipt, onReport }: Props): ReactElement => {
  const { t } = useTranslation(['messages', 'moderation']);
  const dayLabel = useDayLabel();
  const { text, imageUrl, outfitId, look, sender, createdAt } = message;
  const missing = missingPart(message);
  const time = t('time', { at: createdAt });
  // Holding also selects the text, so it only offers Report. An id, since the list reuses its rows.
  const [heldId, hold] = useState<string>();
  const held = heldId === message.id;

  const report = (): void => {
    hold(undefined);
    onReport(message.id);
  };

  return (
    <View style={[styles.message, own && styles.own, startsRun && styles.apart]}>
      {!!day && (
        <AppText variant="caption" tone="secondary" style={styles.day}>
          {dayLabel(day)}
        </AppText>
      )}
      {named && !own && startsRun && (
        <AppText variant="caption" tone="secondary" numberOfLines={1}>
          {sender.displayName}
        </AppText>
      )}
      {missing && (
        <AppText variant="detail" tone="muted" style={styles.missing}>
          {t(missing)}
        </AppText>
      )}
      <MessageContent
        own={own}
        text={text}
        photo={imageUrl}
        look={outfitId && look ? { ...look, id: outfitId } : undefined}
        onLongPress={own || message.hidden ? undefined : () => hold(held ? undefined : message.id)}
      />
      {held && (
        <Button kind="plain" icon="flag-outline" label={t('moderation:report.title.message')} onPress={report} />
      )}
      {(endsRun || !!receipt) && (
        <AppText variant="caption" tone="muted">
          {receipt ? `${time} · ${receipt}` : time}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs, paddingTop: space.xs },
  own: { alignItems: 'flex-end' },
  apart: { paddingTop: space.md },
  day: { alignSelf: 'center', paddingVertical: space.sm },
  missing: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
  },
});

export default memo(SentMessage);
