import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTryOnEngine } from '../../hooks/useTryOnEngine.ts';
import { useTryOnPhoto } from '../../hooks/useTryOnPhoto.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import Icon from '../common/Icon.tsx';
import PhotoBox from '../common/PhotoBox.tsx';
import PhotoSourceSheet from '../common/PhotoSourceSheet.tsx';
import Picture from '../common/Picture.tsx';
import Section from '../common/Section.tsx';
import PhotoTips from '../tryOn/PhotoTips.tsx';

/** Acts at once, apart from the form around it: a deletion must not wait for Save. */
const TryOnPhotoSection = (): ReactElement | null => {
  const { t } = useTranslation('profile');
  const { url: tryOnPhotoUrl, keep, remove } = useTryOnPhoto();
  const { state } = useTryOnEngine();
  const [choosing, setChoosing] = useState(false);
  if (state === 'unavailable' && !tryOnPhotoUrl) return null;

  return (
    <Section title={t('photo.title')}>
      <View style={styles.row}>
        <PhotoBox
          icon="account-outline"
          label={t(tryOnPhotoUrl ? 'photo.change' : 'photo.add')}
          onPress={() => setChoosing(true)}
        >
          {!!tryOnPhotoUrl && <Picture url={tryOnPhotoUrl} fit="cover" personal />}
        </PhotoBox>
        <View style={styles.note}>
          <Icon name="lock-outline" />
          <AppText variant="detail" tone="secondary">
            {t('photo.privacy')}
          </AppText>
          {!!tryOnPhotoUrl && (
            <Button kind="secondary" icon="trash-can-outline" label={t('photo.delete')} onPress={remove} />
          )}
        </View>
      </View>
      <PhotoTips folded />
      {choosing && <PhotoSourceSheet title={t('photo.title')} onPhoto={keep} onClose={() => setChoosing(false)} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  note: { flex: 1, gap: space.sm },
});

export default TryOnPhotoSection;
