import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoPart } from '../../services/device/Device.ts';
import { gutter, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Sheet from '../common/Sheet.tsx';
import PhotoFramer from './PhotoFramer.tsx';

type Props = { photo: string; onChoose: (part: PhotoPart) => Promise<void>; onClose: () => void };

const wholePhoto: PhotoPart = { x: 0, y: 0, width: 1, height: 1 };

/** Has the member point out a piece that the lens did not find in a photo. */
const MissedPieceSheet = ({ photo, onChoose, onClose }: Props): ReactElement => {
  const { t } = useTranslation('lens');
  const [part, setPart] = useState<PhotoPart>();
  const label = t(part ? 'missed.usePart' : 'missed.useWhole');

  return (
    <Sheet
      tall
      title={t('missed.title')}
      onClose={onClose}
      footer={<Button label={label} onPress={() => onChoose(part ?? wholePhoto)} />}
    >
      <View style={styles.content}>
        <AppText tone="secondary">{t('missed.hint')}</AppText>
        <PhotoFramer photo={photo} label={t('missed.photo')} part={part} onChange={setPart} />
      </View>
    </Sheet>
  );
};

const styles = StyleSheet.create({ content: { flex: 1, paddingHorizontal: gutter, gap: space.md } });

export default MissedPieceSheet;
