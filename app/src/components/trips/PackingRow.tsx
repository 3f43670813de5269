import { needsWashing, type PackingLine } from '@pleat/core/trips/packing';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Packing } from '../../hooks/usePacking.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space, touchTarget } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import CheckCircle from '../common/CheckCircle.tsx';
import IconButton from '../common/IconButton.tsx';
import Touchable from '../common/Touchable.tsx';
import PieceThumbnail from '../stylist/PieceThumbnail.tsx';

type Props = { line: PackingLine; packing: Packing };

const PackingRow = ({ line, packing }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const { label, piece, packed, looks } = line;
  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={packed}
        onPress={() => void packing.toggle(line)}
        style={[styles.row, styles.fill]}
      >
        <CheckCircle checked={packed} />
        {piece && (
          <View style={styles.picture}>
            <PieceThumbnail piece={piece} />
          </View>
        )}
        <View style={styles.fill}>
          <AppText variant="label" tone={packed ? 'secondary' : 'ink'} numberOfLines={2}>
            {label}
          </AppText>
          {piece && (
            <AppText variant="caption" tone="secondary">
              {t('packing.looks', { count: looks })}
            </AppText>
          )}
        </View>
        {needsWashing(line) && <Badge icon="washing-machine" label={t('packing.washFirst')} />}
      </Touchable>
      {looks === 0 && (
        <IconButton icon="close" label={t('packing.remove', { label })} onPress={() => packing.remove(line)} />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { minHeight: touchTarget, flexDirection: 'row', alignItems: 'center', gap: space.md },
  fill: { flex: 1 },
  picture: { padding: 2, borderRadius: radius.control, backgroundColor: colors.tile },
});

export default PackingRow;
