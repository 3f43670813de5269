import type { Piece, PieceFields } from '@pleat/core/records/piece';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePieceActions } from '../../hooks/usePieceActions.ts';
import type { Selection } from '../../hooks/useSelection.ts';
import { toast } from '../../stores/overlays.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import Icon, { type IconName } from '../common/Icon.tsx';
import Touchable from '../common/Touchable.tsx';
import BulkEditSheet, { type BulkField } from './BulkEditSheet.tsx';

type Props = { selection: Selection<Piece> };

const BulkActions = ({ selection }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'common']);
  const { editAll, confirmDeletion, deleteAll } = usePieceActions();
  const [field, setField] = useState<BulkField | null>(null);
  const { chosen } = selection;
  const archived = chosen.every((piece) => piece.archived);

  const apply = async (changesFor: (piece: Piece) => Partial<PieceFields>): Promise<void> => {
    await editAll(chosen, changesFor);
    selection.clear();
    toast(t('bulk.updated', { count: chosen.length }));
  };

  const archive = async (): Promise<void> => {
    await editAll(chosen, () => ({ archived: !archived }));
    selection.clear();
    toast(t(archived ? 'bulk.restored' : 'bulk.archived', { count: chosen.length }), {
      label: t('common:undo'),
      onPress: () => editAll(chosen, () => ({ archived })),
    });
  };

  const remove = async (): Promise<void> => {
    if (!(await confirmDeletion(chosen))) return;
    await deleteAll(chosen);
    selection.clear();
  };

  const actions: { icon: IconName; label: string; onPress: () => unknown }[] = [
    { icon: 'washing-machine', label: t('field.laundry'), onPress: () => setField('laundry') },
    { icon: 'sun-snowflake-variant', label: t('field.seasons'), onPress: () => setField('seasons') },
    { icon: 'tag-outline', label: t('field.tags'), onPress: () => setField('tags') },
    { icon: 'archive-outline', label: t(archived ? 'restore' : 'archive'), onPress: archive },
    { icon: 'trash-can-outline', label: t('common:delete'), onPress: remove },
  ];

  return (
    <>
      <FloatingBar>
        <View style={styles.bar}>
          {actions.map(({ icon, label, onPress }) => (
            <Touchable key={icon} onPress={() => onPress()} style={styles.action}>
              <Icon name={icon} color={colors.page} />
              <AppText variant="caption" tone="page" numberOfLines={1}>
                {label}
              </AppText>
            </Touchable>
          ))}
        </View>
      </FloatingBar>
      {field && <BulkEditSheet field={field} pieces={chosen} onApply={apply} onClose={() => setField(null)} />}
    </>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderRadius: radius.tile, backgroundColor: colors.selected },
  action: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: space.md },
});

export default BulkActions;
