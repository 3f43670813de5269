import { productPictureUrl } from '@pleat/core/api/shop';
import type { TryOnInput } from '@pleat/core/api/tryOn';
import { pictureOf } from '@pleat/core/records/piece';
import { chunk } from 'es-toolkit';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../hooks/useLook.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import IconDisc from '../common/IconDisc.tsx';
import Picture from '../common/Picture.tsx';
import FrozenCover from '../explore/FrozenCover.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { subject: TryOnInput };

/** Whatever was chosen to try on, filling a 3:4 box. */
const ClothesCover = ({ subject: { outfitId, pieceIds = [], productIds, imageUrl } }: Props): ReactElement => {
  const outfit = useRecord('outfit', outfitId);
  const { data: look } = useLook(outfit ? undefined : outfitId);
  const pieces = usePieces(pieceIds);

  if (imageUrl) return <Picture url={imageUrl} />;
  if (outfit) return <OutfitCover look={outfit} />;
  if (look) return <FrozenCover url={look.coverUrl} />;
  if (outfitId) {
    return (
      <View style={styles.unknown}>
        <IconDisc icon="cards-outline" size={64} />
      </View>
    );
  }
  if (!productIds) return <OutfitCover look={{ pieceIds }} />;

  const urls = [...productIds.map(productPictureUrl), ...pieces.map(pictureOf)];
  return (
    <View style={styles.grid}>
      {chunk(urls, Math.round(Math.sqrt(urls.length))).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((url, index) => (
            <View key={index} style={styles.cell}>
              <Picture url={url} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  unknown: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  grid: { flex: 1, gap: space.xs, padding: space.sm },
  row: { flex: 1, flexDirection: 'row', gap: space.xs },
  cell: { flex: 1 },
});

export default ClothesCover;
