import type { TryOnInput } from '@pleat/core/api/tryOn';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTryOnPhoto } from '../../hooks/useTryOnPhoto.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import OptionCard from '../common/OptionCard.tsx';
import PhotoBox from '../common/PhotoBox.tsx';
import PhotoSourceSheet from '../common/PhotoSourceSheet.tsx';
import Picture from '../common/Picture.tsx';
import ClothesCover from './ClothesCover.tsx';
import ClothesSheet from './ClothesSheet.tsx';

type Props = {
  subject: TryOnInput | undefined;
  onChange: (subject: TryOnInput) => void;
  onNewPhoto: () => void;
  disabled: boolean;
};

/** The clothes and the member's photo, side by side. A tap on either changes it. */
const TryOnBoxes = ({ subject, onChange, onNewPhoto, disabled }: Props): ReactElement => {
  const { t } = useTranslation(['tryOn', 'profile']);
  const photo = useTryOnPhoto();
  const [choosing, setChoosing] = useState<'clothes' | 'photo'>();
  const close = (): void => setChoosing(undefined);

  const removePhoto = (): Promise<void> => {
    close();
    return photo.remove();
  };

  return (
    <View style={styles.boxes}>
      <View style={styles.row}>
        <AppText variant="cardTitle" style={styles.title}>
          {t('clothes.title')}
        </AppText>
        <AppText variant="cardTitle" style={styles.title}>
          {t('photo.title')}
        </AppText>
      </View>
      <View style={styles.row}>
        <PhotoBox
          icon="hanger"
          label={t(subject ? 'clothes.change' : 'clothes.choose')}
          disabled={disabled}
          onPress={() => setChoosing('clothes')}
        >
          {subject && <ClothesCover subject={subject} />}
        </PhotoBox>
        <PhotoBox
          icon="camera-plus-outline"
          label={t(photo.url ? 'profile:photo.change' : 'profile:photo.add')}
          disabled={disabled}
          onPress={() => setChoosing('photo')}
        >
          {!!photo.url && <Picture url={photo.url} personal />}
        </PhotoBox>
      </View>
      <AppText variant="caption" tone="secondary" centered>
        {t('photo.privacy')}
      </AppText>
      {choosing === 'clothes' && <ClothesSheet subject={subject ?? {}} onChange={onChange} onClose={close} />}
      {choosing === 'photo' && (
        <PhotoSourceSheet title={t('photo.title')} onPhoto={(uri) => photo.keep(uri).then(onNewPhoto)} onClose={close}>
          {!!photo.url && (
            <OptionCard leading="trash-can-outline" title={t('profile:photo.delete')} onPress={removePhoto} />
          )}
        </PhotoSourceSheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  boxes: { gap: space.sm },
  row: { flexDirection: 'row', gap: space.md },
  title: { flex: 1 },
});

export default TryOnBoxes;
