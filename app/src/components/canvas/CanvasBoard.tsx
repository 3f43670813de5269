import { boardRatio } from '@pleat/core/canvas/board';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { Board } from '../../hooks/useBoard.ts';
import { useBoardGestures } from '../../hooks/useBoardGestures.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { colors } from '../../styles/colors.ts';
import { radius } from '../../styles/metrics.ts';
import EmptyState from '../common/EmptyState.tsx';
import BoardPiece from './BoardPiece.tsx';
import SelectionFrame from './SelectionFrame.tsx';

type Props = { board: Board };

/** The largest 3:4 board that fits the room it is given. */
const CanvasBoard = ({ board }: Props): ReactElement => {
  const { t } = useTranslation('canvas');
  const pieces = usePieces(board.pieceIds);
  const [width, setWidth] = useState(0);
  const gestures = useBoardGestures(board, width);
  const { selectedId } = board;

  return (
    <View
      style={styles.room}
      onLayout={({ nativeEvent: { layout } }) => setWidth(Math.min(layout.width, layout.height * boardRatio))}
    >
      {width > 0 && (
        <View style={{ width, height: width / boardRatio }}>
          <GestureDetector gesture={gestures.onBoard}>
            <View role="group" aria-label={t('board')} style={styles.board}>
              {pieces.map((piece) => (
                <BoardPiece key={piece.id} piece={piece} liveItems={gestures.liveItems} width={width} />
              ))}
              {pieces.length === 0 && (
                <EmptyState icon="hanger" title={t('empty.title')} message={t('empty.message')} />
              )}
            </View>
          </GestureDetector>
          <SelectionFrame
            gestures={gestures}
            width={width}
            onRemove={selectedId ? () => board.remove(selectedId) : undefined}
          />
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  board: { flex: 1, overflow: 'hidden', borderRadius: radius.tile, backgroundColor: colors.tile },
});

export default CanvasBoard;
