import type { Outfit } from '@pleat/core/records/outfit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCanvas } from '../../hooks/useCanvas.ts';
import type { ProposedLook } from '../../hooks/useLookActions.ts';
import { gutter, space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import DetailHeader from '../common/DetailHeader.tsx';
import IconButton from '../common/IconButton.tsx';
import Screen from '../common/Screen.tsx';
import LookSnapshot from '../outfit/LookSnapshot.tsx';
import CanvasBoard from './CanvasBoard.tsx';
import CanvasTools from './CanvasTools.tsx';
import CanvasTray from './CanvasTray.tsx';
import LayerStrip from './LayerStrip.tsx';
import SaveOutfitSheet from './SaveOutfitSheet.tsx';

type Props = { outfit?: Outfit; look: Partial<ProposedLook> };

const CanvasPage = ({ outfit, look }: Props): ReactElement => {
  const { t } = useTranslation(['canvas', 'common']);
  const canvas = useCanvas(outfit, look);
  const [sheet, setSheet] = useState<'tray' | 'save' | null>(null);
  const { board, savedItems } = canvas;

  return (
    <Screen>
      <DetailHeader title={t('title')}>
        <IconButton icon="undo" label={t('common:undo')} disabled={!board.canUndo} onPress={board.undo} />
        <IconButton icon="redo" label={t('redo')} disabled={!board.canRedo} onPress={board.redo} />
      </DetailHeader>
      <View style={styles.page}>
        <CanvasBoard board={board} />
        <LayerStrip board={board} />
        <CanvasTools board={board} />
        <ButtonRow>
          <Button label={t('add')} onPress={() => setSheet('tray')} />
          <Button label={t('save')} disabled={board.items.length === 0} onPress={() => setSheet('save')} />
        </ButtonRow>
      </View>
      {sheet === 'tray' && <CanvasTray board={board} onClose={() => setSheet(null)} />}
      {(sheet === 'save' || savedItems) && (
        <SaveOutfitSheet canvas={canvas} outfit={outfit} onClose={() => setSheet(null)} />
      )}
      {savedItems && <LookSnapshot look={{ items: savedItems }} onDone={canvas.finish} />}
    </Screen>
  );
};

const styles = StyleSheet.create({ page: { flex: 1, padding: gutter, gap: space.md } });

export default CanvasPage;
