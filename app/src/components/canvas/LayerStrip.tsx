import { pictureOf } from '@pleat/core/records/piece';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Board } from '../../hooks/useBoard.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { colors } from '../../styles/colors.ts';
import { gutter, radius, space, touchTarget } from '../../styles/metrics.ts';
import IconButton from '../common/IconButton.tsx';
import Picture from '../common/Picture.tsx';
import Strip from '../common/Strip.tsx';
import Touchable from '../common/Touchable.tsx';

type Props = { board: Board };

/** The board's pieces from back to front. Here even a covered one can be selected. */
const LayerStrip = ({ board }: Props): ReactElement => {
  const { t } = useTranslation('canvas');
  const pieces = usePieces(board.pieceIds);
  const { selectedId } = board;

  return (
    <View style={styles.row}>
      <View style={styles.layers}>
        <Strip role="radiogroup" label={t('layers')}>
          {pieces.map((piece) => (
            <Touchable
              key={piece.id}
              role="radio"
              aria-label={piece.name}
              aria-checked={piece.id === selectedId}
              onPress={() => board.select(piece.id === selectedId ? null : piece.id)}
              style={[styles.layer, piece.id === selectedId && styles.selected]}
            >
              <Picture url={pictureOf(piece)} />
            </Touchable>
          ))}
        </Strip>
      </View>
      {!!selectedId && (
        <>
          <IconButton
            icon="arrange-send-backward"
            label={t('tool.back')}
            onPress={() => board.layer(selectedId, 'back')}
          />
          <IconButton
            icon="arrange-bring-forward"
            label={t('tool.front')}
            onPress={() => board.layer(selectedId, 'front')}
          />
          <IconButton icon="trash-can-outline" label={t('tool.remove')} onPress={() => board.remove(selectedId)} />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { height: touchTarget, flexDirection: 'row' },
  layers: { flex: 1, marginLeft: -gutter },
  layer: {
    width: touchTarget,
    height: touchTarget,
    padding: space.xs,
    borderRadius: radius.control,
    borderWidth: 2,
    borderColor: colors.clear,
    backgroundColor: colors.tile,
  },
  selected: { borderColor: colors.accentOutline },
});

export default LayerStrip;
