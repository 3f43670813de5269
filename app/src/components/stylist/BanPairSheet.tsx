import { xor } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { toast } from '../../stores/overlays.ts';
import { space } from '../../styles/metrics.ts';
import PieceTile from '../closet/PieceTile.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Sheet from '../common/Sheet.tsx';

type Props = { pieceIds: string[]; onBanned?: (pair: string[]) => void; onClose: () => void };

const BanPairSheet = ({ pieceIds, onBanned, onClose }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const edits = useEdits();
  const pieces = usePieces(pieceIds);
  const [pair, setPair] = useState<string[]>([]);

  const ban = async (): Promise<void> => {
    await edits.create('feedback', { kind: 'banned', pieceIds: pair });
    onClose();
    onBanned?.(pair);
    toast(t('ban.done'));
  };

  return (
    <Sheet
      title={t('ban.title')}
      footer={<Button label={t('ban.confirm')} disabled={pair.length < 2} onPress={ban} />}
      onClose={onClose}
    >
      <AppText variant="detail" tone="secondary">
        {t('ban.hint')}
      </AppText>
      <View style={styles.grid}>
        {pieces.map((piece) => (
          <View key={piece.id} style={styles.cell}>
            <PieceTile
              piece={piece}
              checked={pair.includes(piece.id)}
              onPress={() => setPair(xor(pair, [piece.id]).slice(-2))}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { width: '33.33%', padding: space.md / 2 },
});

export default BanPairSheet;
