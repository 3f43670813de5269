import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFileSize } from '../../hooks/useFileSize.ts';
import type { DownloadedArchive } from '../../services/device/Archives.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Card from '../common/Card.tsx';
import FieldError from '../common/FieldError.tsx';
import IconDisc from '../common/IconDisc.tsx';
import Notice from '../common/Notice.tsx';

type Props = { archive: DownloadedArchive; unsent: number; onHandedOver: () => void };

const ExportReady = ({ archive, unsent, onHandedOver }: Props): ReactElement => {
  const { t } = useTranslation(['account', 'common']);
  const sizeOf = useFileSize();
  const saving = useMutation({ mutationFn: archive.save, onSuccess: (saved) => saved && onHandedOver() });
  const sharing = useMutation({ mutationFn: archive.share, onSuccess: onHandedOver });

  return (
    <>
      <Card>
        <View style={styles.file}>
          <IconDisc icon={saving.data ? 'check' : 'folder-zip-outline'} />
          <View style={styles.words}>
            <AppText variant="cardTitle" role="status">
              {t(saving.data ? 'export.saved' : 'export.ready')}
            </AppText>
            <AppText variant="caption" tone="secondary">
              {archive.name} · {sizeOf(archive.bytes)}
            </AppText>
          </View>
        </View>
        <ButtonRow>
          <Button label={t('common:save')} busy={saving.isPending} onPress={() => saving.mutate()} />
          <Button
            kind="plain"
            icon="export-variant"
            label={t('export.share')}
            busy={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </ButtonRow>
        <FieldError message={saving.isError || sharing.isError ? t('export.notSaved') : null} />
      </Card>
      {unsent > 0 && <Notice inline message={t('export.unsent', { count: unsent })} />}
    </>
  );
};

const styles = StyleSheet.create({
  file: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});

export default ExportReady;
