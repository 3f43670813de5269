import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Board } from '../../hooks/useBoard.ts';
import { radius, space } from '../../styles/metrics.ts';
import ClosetTray from '../closet/ClosetTray.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = { board: Board; onClose: () => void };

/** Stays open while pieces are put on and taken off, with the look growing in its corner. */
const CanvasTray = ({ board, onClose }: Props): ReactElement => {
  const { t } = useTranslation(['canvas', 'common']);
  const footer = (
    <View style={styles.footer}>
      <OutfitCover look={board} style={styles.preview} />
      <AppText variant="chip" tone="secondary" aria-live="polite" style={styles.half}>
        {t('onBoard', { count: board.items.length })}
      </AppText>
      <Button label={t('common:done')} onPress={onClose} style={styles.half} />
    </View>
  );
  return (
    <ClosetTray title={t('add')} chosenIds={board.pieceIds} onPress={board.toggle} onClose={onClose} footer={footer} />
  );
};

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  preview: { width: 60, borderRadius: radius.control },
  half: { flex: 1 },
});

export default CanvasTray;
