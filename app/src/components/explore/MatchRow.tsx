import { pictureOf } from '@pleat/core/records/piece';
import type { PieceMatch } from '@pleat/core/stylist/recreate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePieceLabel } from '../../hooks/usePieceLabel.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Badge from '../common/Badge.tsx';
import Icon from '../common/Icon.tsx';
import Picture from '../common/Picture.tsx';

type Props = { match: PieceMatch };

const icons = { matched: 'check', inLaundry: 'washing-machine', leftOut: 'minus', missing: 'hanger' } as const;

/** One piece of the look being recreated, with what the member has for it. */
const MatchRow = ({ match: { wanted, pieceId, verdict } }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const labelOf = usePieceLabel();
  const piece = useRecord('piece', pieceId);
  const matched = verdict === 'matched';
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.picture}>
        {piece ? <Picture url={pictureOf(piece)} /> : <Icon name={icons[verdict]} color={colors.secondary} />}
      </View>
      <View style={styles.words}>
        <AppText variant="label">{labelOf(wanted)}</AppText>
        {piece && (
          <AppText variant="detail" tone="secondary" numberOfLines={2}>
            {matched ? piece.name : t('recreate.standIn', { name: piece.name })}
          </AppText>
        )}
      </View>
      <Badge
        icon={matched ? icons.matched : undefined}
        label={t(`recreate.verdict.${verdict}`)}
        style={!matched && styles.quiet}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.tile,
  },
  words: { flex: 1 },
  quiet: { backgroundColor: colors.tile },
});

export default MatchRow;
