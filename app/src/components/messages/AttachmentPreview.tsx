import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecord } from '../../hooks/useRecords.ts';
import type { Attachment } from '../../services/messages/messenger.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import IconButton from '../common/IconButton.tsx';
import Picture from '../common/Picture.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';

type Props = Attachment & { onRemove: () => void };

const AttachmentPreview = ({ photo, look, onRemove }: Props): ReactElement => {
  const { t } = useTranslation('messages');
  const outfit = useRecord('outfit', look?.id ?? null);
  const cover = look?.coverUrl ? <Picture url={look.coverUrl} /> : outfit && <OutfitCover look={outfit} />;
  return (
    <View style={styles.preview}>
      <View style={styles.thumbnail}>{photo ? <Picture url={photo} fit="cover" /> : cover}</View>
      <AppText variant="chip" numberOfLines={2} style={styles.name}>
        {look?.name ?? t('photo')}
      </AppText>
      <IconButton icon="close" label={t('attach.remove')} onPress={onRemove} />
    </View>
  );
};

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingBottom: space.xs },
  thumbnail: { width: 48, height: 64, overflow: 'hidden', borderRadius: radius.control, backgroundColor: colors.tile },
  name: { flex: 1 },
});

export default AttachmentPreview;
