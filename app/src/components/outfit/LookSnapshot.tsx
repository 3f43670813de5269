import { boardRatio } from '@pleat/core/canvas/board';
import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import type { OutfitItem } from '@pleat/core/records/outfit';
import { pictureOf } from '@pleat/core/records/piece';
import { union } from 'es-toolkit';
import { useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCapture } from '../../hooks/useCapture.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import PlacedPieces from './PlacedPieces.tsx';
import SnapshotPicture from './SnapshotPicture.tsx';

/** The member's own pieces, or the frozen cover of someone else's look. */
export type Drawable = { items: OutfitItem[] } | { coverUrl: string };

type Props = {
  look: Drawable;
  /** Makes it a card to share. Without one it is a cover: the pieces alone, on nothing. */
  caption?: string;
  /** Called once, with a PNG, or with null if none could be made. */
  onDone: (uri: string | null) => unknown;
};

/** Render it to get a picture of a look. It draws off screen, at one size for every phone. */
const LookSnapshot = ({ look, caption, onDone }: Props): ReactElement => {
  const pieces = usePieces('items' in look ? pieceIdsOf(look) : []);
  const urls = 'items' in look ? pieces.map(pictureOf) : [look.coverUrl];
  const [drawn, setDrawn] = useState<string[]>([]);
  const markDrawn = useCallback((url: string) => setDrawn((before) => union(before, [url])), []);
  const view = useCapture(urls.length > 0 && urls.every((url) => drawn.includes(url)), onDone);
  // Thumbnails are on the phone already, so saving an outfit never waits for the network.
  const size = caption ? 'full' : 'thumb';

  return (
    <View aria-hidden style={styles.offScreen}>
      <View ref={view} collapsable={false} style={!!caption && styles.card}>
        <View style={styles.board}>
          {'items' in look ? (
            <PlacedPieces
              items={look.items}
              draw={(piece) => <SnapshotPicture url={pictureOf(piece)} size={size} onLoad={markDrawn} />}
            />
          ) : (
            <SnapshotPicture url={look.coverUrl} size={size} onLoad={markDrawn} />
          )}
        </View>
        {!!caption && (
          <AppText variant="cardTitle" centered allowFontScaling={false}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
};

const width = 360;

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -2 * width, width },
  card: { padding: space.xl, gap: space.sm, backgroundColor: colors.tile },
  board: { aspectRatio: boardRatio, overflow: 'hidden' },
});

export default LookSnapshot;
