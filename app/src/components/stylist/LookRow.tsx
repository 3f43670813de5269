import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePieces } from '../../hooks/usePieces.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import CheckCircle from '../common/CheckCircle.tsx';
import Touchable from '../common/Touchable.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { title: string; pieceIds: string[]; ticked: boolean | undefined; onTick: () => void };

/** A look beside the names of its pieces. With `ticked`, it is a checkbox. */
const LookRow = ({ title, pieceIds, ticked, onTick }: Props): ReactElement => {
  const names = usePieces(pieceIds).map(({ name }) => name);
  const content = (
    <>
      <OutfitCover look={{ pieceIds }} style={styles.cover} />
      <View style={styles.words}>
        <AppText variant="cardTitle">{title}</AppText>
        <AppText variant="detail" tone="secondary" numberOfLines={5}>
          {names.join(', ')}
        </AppText>
      </View>
    </>
  );
  if (ticked === undefined) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable role="checkbox" aria-checked={ticked} onPress={onTick} style={styles.row}>
      {content}
      <CheckCircle checked={ticked} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  cover: { width: 96 },
  words: { flex: 1, gap: space.xs },
});

export default LookRow;
