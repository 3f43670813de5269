import type { DayLook } from '@pleat/core/plan/looks';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLookName } from '../../hooks/useLookName.ts';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import IconButton from '../common/IconButton.tsx';
import EntryCard from './EntryCard.tsx';
import EntrySheet from './EntrySheet.tsx';
import MarkChips from './MarkChips.tsx';
import RepairCard from './RepairCard.tsx';

type Props = { look: DayLook; onLeave: () => void };

const DayEntry = ({ look, onLeave }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const { entry } = look;
  const name = useLookName()(look);
  const replaced = useRecord('outfit', entry.status === 'changed' ? entry.outfitId : null);
  const { mark } = usePlanActions();
  const [editing, setEditing] = useState(false);

  return (
    <View role="group" aria-label={name} style={styles.entry}>
      <EntryCard
        look={look}
        coverWidth={108}
        trailing={
          <IconButton
            icon="pencil-outline"
            fill="tile"
            label={t('entry.options', { name })}
            onPress={() => setEditing(true)}
          />
        }
      >
        {replaced && (
          <AppText variant="detail" tone="secondary" numberOfLines={2}>
            {t('entry.insteadOf', { name: replaced.name })}
          </AppText>
        )}
        {entry.status !== 'planned' && (
          <Button
            kind="secondary"
            icon="undo"
            label={t('entry.unmark')}
            onPress={() => mark(entry, 'planned')}
            style={styles.undo}
          />
        )}
      </EntryCard>
      {look.blockedIds.length > 0 && <RepairCard look={look} />}
      <MarkChips look={look} />
      {editing && <EntrySheet look={look} onClose={() => setEditing(false)} onLeave={onLeave} />}
    </View>
  );
};

const styles = StyleSheet.create({
  entry: { gap: space.sm, paddingBottom: space.md, borderBottomWidth: 1, borderBottomColor: colors.divider },
  undo: { alignSelf: 'flex-start' },
});

export default DayEntry;
