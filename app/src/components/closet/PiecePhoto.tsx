import { pictureOf, type Piece } from '@pleat/core/records/piece';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCutout } from '../../hooks/useCutout.ts';
import { useEdits } from '../../hooks/useEdits.ts';
import { useUpload } from '../../hooks/useUpload.ts';
import { colors } from '../../styles/colors.ts';
import { radius, space } from '../../styles/metrics.ts';
import Button from '../common/Button.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import PhotoSourceSheet from '../common/PhotoSourceSheet.tsx';
import ProgressCard from '../common/ProgressCard.tsx';
import CutoutControl from '../lens/CutoutControl.tsx';
import PieceHero from './PieceHero.tsx';

type Props = { piece: Piece };

const PiecePhoto = ({ piece }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'common', 'lens']);
  const edits = useEdits();
  const upload = useUpload(piece.imageUrl);
  const cutout = useCutout(piece);
  const [changing, setChanging] = useState(false);

  const replace = async (uri: string): Promise<void> =>
    edits.update('piece', piece.id, { imageUrl: await edits.keepPhoto(uri), cutoutUrl: null, fromPerson: false });

  return (
    <>
      <PieceHero
        url={pictureOf(piece)}
        label={piece.name}
        working={cutout.status === 'waiting' ? t('lens:cutout.working') : undefined}
      >
        <View style={styles.buttons}>
          {cutout.possible && !piece.cutoutUrl && (
            <Button
              kind="secondary"
              icon="content-cut"
              label={t('lens:cutout.make')}
              onPress={cutout.make}
              style={styles.cutout}
            />
          )}
          <IconButton
            icon="camera-retake-outline"
            fill="page"
            label={t('photo.change')}
            onPress={() => setChanging(true)}
          />
        </View>
      </PieceHero>
      {upload.state === 'uploading' && <ProgressCard title={t('upload.sending')} progress={upload.progress} />}
      {upload.state === 'waiting' && <Notice inline icon="cloud-upload-outline" message={t('upload.waitingNote')} />}
      {upload.state === 'failed' && (
        <Notice
          inline
          icon="cloud-alert-outline"
          message={t('upload.failedNote')}
          action={{ label: t('common:retry'), onPress: upload.retry }}
        />
      )}
      <CutoutControl piece={piece} cutout={cutout} />
      {changing && <PhotoSourceSheet title={t('photo.change')} onPhoto={replace} onClose={() => setChanging(false)} />}
    </>
  );
};

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  cutout: { paddingRight: space.lg, borderRadius: radius.round, backgroundColor: colors.page },
});

export default PiecePhoto;
