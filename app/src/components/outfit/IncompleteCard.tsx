import { boardRatio } from '@pleat/core/canvas/board';
import { presentItems, withReplacement } from '@pleat/core/canvas/composition';
import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import type { Outfit } from '@pleat/core/records/outfit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { useToday } from '../../hooks/useToday.ts';
import { toast } from '../../stores/overlays.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Card from '../common/Card.tsx';
import Picture from '../common/Picture.tsx';
import SwapSheet from '../stylist/SwapSheet.tsx';

type Props = { outfit: Outfit };

/** Offers to fill the place of a deleted piece, beside the cover that still shows it. */
const IncompleteCard = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const edits = useEdits();
  const today = useToday();
  const closet = useRecordMap('piece');
  const [replacingId, setReplacingId] = useState<string>();
  const pieceIds = pieceIdsOf(outfit);
  const goneIds = pieceIds.filter((id) => !closet.has(id));
  const rest = presentItems(outfit.items, closet);

  const replace = async ({ pieceId }: { pieceId: string }): Promise<void> => {
    const piece = closet.get(pieceId);
    if (!piece) return;
    await edits.update('outfit', outfit.id, { items: withReplacement(outfit.items, closet, piece) });
    toast(t('incomplete.replaced'));
  };

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View role="alert" style={styles.words}>
          <AppText variant="cardTitle">{t('incomplete.badge')}</AppText>
          <AppText variant="detail">{t('incomplete.message', { count: goneIds.length })}</AppText>
        </View>
        {!!outfit.coverUrl && (
          <View style={styles.cover}>
            <Picture url={outfit.coverUrl} label={t('incomplete.before')} />
          </View>
        )}
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label={t('incomplete.replace')}
          onPress={() => setReplacingId(goneIds[0])}
          style={styles.button}
        />
        {rest.length > 0 && (
          <Button
            kind="secondary"
            label={t('incomplete.drop')}
            onPress={() => edits.update('outfit', outfit.id, { items: rest })}
            style={styles.button}
          />
        )}
      </ButtonRow>
      {!!replacingId && (
        <SwapSheet
          pieceIds={pieceIds}
          pieceId={replacingId}
          // A saved outfit is for any day, so today's weather should rule nothing out.
          brief={{ occasion: outfit.occasion ?? 'casual', date: today, conditions: 'mild' }}
          onSwap={replace}
          onClose={() => setReplacingId(undefined)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { backgroundColor: colors.accentSoft },
  summary: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  cover: {
    width: 60,
    aspectRatio: boardRatio,
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.page,
  },
  button: { backgroundColor: colors.page },
});

export default IncompleteCard;
