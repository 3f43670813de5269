import type { ChatAction } from '@pleat/core/api/stylistChat';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useOffersTryOn } from '../../hooks/useTryOnEngine.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';
import PlanSheet from '../plan/PlanSheet.tsx';
import LookFeedback from '../stylist/LookFeedback.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';
import WhichPieceSheet from './WhichPieceSheet.tsx';

type Props = {
  turnId: string;
  pieceIds: string[];
  occasion: Occasion;
  date?: string;
  /** The stylist cannot be asked just now. Saving, planning and turning the look down still work. */
  held: boolean;
  onAsk: (text: string, action: ChatAction) => void;
};

const LookCard = ({ turnId, pieceIds, occasion, date, held, onAsk }: Props): ReactElement => {
  const { t } = useTranslation(['chat', 'terms']);
  const pieces = usePieces(pieceIds);
  const offersTryOn = useOffersTryOn();
  const { savedAs, save } = useLookActions();
  const [sheet, setSheet] = useState<'swap' | 'plan' | null>(null);
  const close = (): void => setSheet(null);

  const gone = pieceIds.length - pieces.length;
  const look = { pieceIds, occasion, source: 'chat' } as const;
  const saved = savedAs(pieceIds) !== undefined;
  const askForAnother = (): void => {
    if (!held) onAsk(t('look.another'), { type: 'another', turnId });
  };

  return (
    <View role="group" aria-label={t('look.label')} style={styles.card}>
      <View style={styles.look}>
        <View style={styles.cover}>
          <OutfitCover look={look} />
        </View>
        <View role="list" style={styles.names}>
          {pieces.map(({ id, name, laundry }) => (
            <View key={id} role="listitem">
              <AppText variant="detail" numberOfLines={2}>
                {name}
              </AppText>
              {laundry !== 'clean' && (
                <AppText variant="caption" tone="danger">
                  {t(`terms:laundry.${laundry}`)}
                </AppText>
              )}
            </View>
          ))}
          {gone > 0 && (
            <AppText role="listitem" variant="caption" tone="danger">
              {t('look.gone', { count: gone })}
            </AppText>
          )}
        </View>
      </View>
      <ButtonRow>
        <Button
          kind="secondary"
          icon="swap-horizontal"
          label={t('look.swap')}
          disabled={held || pieces.length === 0}
          onPress={() => setSheet('swap')}
        />
        <Button kind="secondary" icon="refresh" label={t('look.another')} disabled={held} onPress={askForAnother} />
      </ButtonRow>
      <ButtonRow fitted>
        <Button
          kind="secondary"
          icon={saved ? 'check' : 'bookmark-outline'}
          label={t(saved ? 'look.saved' : 'look.save')}
          disabled={saved || gone > 0}
          onPress={() => save(look)}
        />
        <Button
          kind="secondary"
          icon="calendar-plus"
          label={t('look.plan')}
          disabled={gone > 0}
          onPress={() => setSheet('plan')}
        />
        {offersTryOn && gone === 0 && <TryOnButton subject={{ pieceIds }} />}
      </ButtonRow>
      {gone === 0 && (
        <LookFeedback kind="plain" pieceIds={pieceIds} onRejected={askForAnother} onBanned={askForAnother} />
      )}
      {sheet === 'swap' && (
        <WhichPieceSheet
          pieces={pieces}
          onChoose={({ id, name }) => onAsk(t('look.swapMessage', { name }), { type: 'swap', turnId, pieceId: id })}
          onClose={close}
        />
      )}
      {sheet === 'plan' && <PlanSheet look={look} date={date} onClose={close} />}
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.md, padding: space.md, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.divider },
  look: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { flex: 3 },
  names: { flex: 2, gap: space.sm },
});

export default LookCard;
