import type { DayLook } from '@pleat/core/plan/looks';
import type { Piece } from '@pleat/core/records/piece';
import { uniq } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { useRecordMap } from '../../hooks/useRecords.ts';
import { useRepair } from '../../hooks/useRepair.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Card from '../common/Card.tsx';
import Icon from '../common/Icon.tsx';

type Props = {
  look: DayLook;
  /** Names the day, where the card stands apart from it. */
  title?: string;
};

/** Says which pieces of a planned look cannot be worn, and mends it in one tap. */
const RepairCard = ({ look, title }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const closet = useRecordMap('piece');
  const { batch } = useEdits();
  const { replan } = usePlanActions();
  const repair = useRepair(look);
  const blocked = look.blockedIds.map((id) => closet.get(id));
  const onlyLaundry = blocked.every((piece) => piece && !piece.archived);

  const causeOf = (piece: Piece | undefined): string => {
    if (!piece) return t('repair.deleted');
    if (piece.archived) return t('repair.archived', { name: piece.name });
    return t(piece.laundry === 'dirty' ? 'repair.dirty' : 'repair.inWash', { name: piece.name });
  };
  const markClean = (): Promise<void> =>
    batch(look.blockedIds.map((id) => ({ action: 'update', type: 'piece', id, fields: { laundry: 'clean' } })));

  return (
    <Card role="group" aria-label={t('status.repair')} style={styles.card}>
      <View style={styles.line}>
        <Icon name="alert-circle-outline" size={20} />
        <View style={styles.words}>
          {!!title && <AppText variant="cardTitle">{title}</AppText>}
          <AppText variant="detail">
            {[...uniq(blocked.map(causeOf)), repair?.text ?? t('repair.none')].join(' ')}
          </AppText>
        </View>
      </View>
      {(repair !== null || onlyLaundry) && (
        <ButtonRow>
          {repair && (
            <Button
              kind="secondary"
              icon="swap-horizontal"
              label={t(repair.addedIds.length > 0 ? 'repair.swap' : 'repair.leaveOff')}
              onPress={() => replan(look.entry, { pieceIds: repair.look.pieceIds })}
              style={styles.main}
            />
          )}
          {onlyLaundry && (
            <Button kind="secondary" label={t('repair.markClean')} onPress={markClean} style={styles.other} />
          )}
        </ButtonRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: space.md, backgroundColor: colors.accentSoft },
  line: { flexDirection: 'row', gap: space.sm },
  words: { flex: 1, gap: 2 },
  main: { backgroundColor: colors.accent },
  other: { backgroundColor: colors.page },
});

export default RepairCard;
