import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { toast } from '../../stores/overlays.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Card from '../common/Card.tsx';
import PieceThumbnail from './PieceThumbnail.tsx';

type Props = { feedbackId: string; pieceIds: string[] };

const BannedPair = ({ feedbackId, pieceIds }: Props): ReactElement => {
  const { t } = useTranslation(['stylist', 'common']);
  const edits = useEdits();
  const pieces = usePieces(pieceIds);
  const [first = t('ban.deleted'), second = t('ban.deleted')] = pieces.map(({ name }) => name);
  const pair = t('ban.pair', { first, second });

  const lift = async (): Promise<void> => {
    await edits.remove('feedback', feedbackId);
    toast(t('ban.lifted'), { label: t('common:undo'), onPress: () => void edits.update('feedback', feedbackId, {}) });
  };

  return (
    <Card style={styles.card}>
      {pieces.map((piece) => (
        <PieceThumbnail key={piece.id} piece={piece} />
      ))}
      <View style={styles.names}>
        {[first, second].map((name, index) => (
          <AppText key={index} variant="caption" numberOfLines={2}>
            {name}
          </AppText>
        ))}
      </View>
      <Button kind="plain" label={t('ban.lift')} accessibilityLabel={t('ban.liftPair', { pair })} onPress={lift} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.md },
  names: { flex: 1, gap: space.xs },
});

export default BannedPair;
