import { pictureOf, type Piece } from '@pleat/core/records/piece';
import { compact } from 'es-toolkit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isLocalPhoto } from '../../services/device/localPhoto.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import Badge from '../common/Badge.tsx';
import Icon from '../common/Icon.tsx';
import Picture from '../common/Picture.tsx';
import SelectableTile, { type TileBehavior } from '../common/SelectableTile.tsx';
import UploadBadge from './UploadBadge.tsx';

type Props = TileBehavior & {
  piece: Piece;
  caption?: ReactNode;
  /** What the caption says besides the name, for a screen reader. */
  note?: string;
};

const PieceTile = ({ piece, note, ...behavior }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'terms']);
  const laundry = piece.laundry !== 'clean' && t(`terms:laundry.${piece.laundry}`);
  return (
    <SelectableTile
      label={compact([piece.name, laundry, piece.favorite && t('favorite'), note]).join(', ')}
      {...behavior}
    >
      <View style={styles.tile}>
        <Picture url={pictureOf(piece)} />
        {piece.favorite && (
          <View style={styles.heart}>
            <Icon name="heart" size={14} color={colors.accentText} />
          </View>
        )}
        <View style={styles.badges}>
          {isLocalPhoto(piece.imageUrl) && <UploadBadge url={piece.imageUrl} />}
          {!!laundry && <Badge label={laundry} />}
        </View>
      </View>
    </SelectableTile>
  );
};

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, padding: space.sm, borderRadius: radius.tile, backgroundColor: colors.tile },
  heart: {
    position: 'absolute',
    top: space.xs,
    left: space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.page,
  },
  badges: { position: 'absolute', left: space.xs, bottom: space.xs, alignItems: 'flex-start', gap: space.xs },
});

export default PieceTile;
