import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AiStatus from '../components/ai/AiStatus.tsx';
import AppText from '../components/common/AppText.tsx';
import Button from '../components/common/Button.tsx';
import ChipGroup from '../components/common/ChipGroup.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import Notice from '../components/common/Notice.tsx';
import PhotoBox from '../components/common/PhotoBox.tsx';
import PhotoSourceSheet from '../components/common/PhotoSourceSheet.tsx';
import Picture from '../components/common/Picture.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import OutfitCover from '../components/outfit/OutfitCover.tsx';
import OutfitPickerSheet from '../components/outfit/OutfitPickerSheet.tsx';
import CheckResult from '../components/stylist/CheckResult.tsx';
import { useCapabilities } from '../hooks/useCapabilities.ts';
import { useEdits } from '../hooks/useEdits.ts';
import { useOnline } from '../hooks/useOnline.ts';
import { useOutfitCheck } from '../hooks/useOutfitCheck.ts';
import { useTerms } from '../hooks/useTerms.ts';
import { space } from '../styles/metrics.ts';

type Props = StaticScreenProps<{ outfitId?: string } | undefined>;

const OutfitCheckScreen = ({ route: { params } }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const terms = useTerms();
  const online = useOnline();
  const { keepPhoto } = useEdits();
  const capabilities = useCapabilities();
  const { choice, choose, outfit, occasion, request, busy, check } = useOutfitCheck(params?.outfitId);
  const [picking, setPicking] = useState<'outfit' | 'photo'>();
  const close = (): void => setPicking(undefined);

  const { photo } = choice;
  const subject = photo ? { photo } : outfit && { pieceIds: pieceIdsOf(outfit) };
  const lens = capabilities && (capabilities.lens ?? 'unavailable');

  return (
    <Screen>
      <DetailHeader title={t('check.title')} />
      {subject && request.output ? (
        <CheckResult subject={subject} occasion={occasion} answer={request.output} onRestart={request.reset} />
      ) : (
        <>
          <ScrollPage>
            <AiStatus request={request} />
            <AppText tone="secondary">{t('check.intro')}</AppText>
            <View style={styles.boxes}>
              <PhotoBox icon="hanger" label={t('check.outfit')} disabled={busy} onPress={() => setPicking('outfit')}>
                {outfit && <OutfitCover look={outfit} />}
              </PhotoBox>
              <PhotoBox
                icon="camera-outline"
                label={t('check.photo')}
                disabled={busy || lens !== 'ready'}
                onPress={() => setPicking('photo')}
              >
                {!!photo && <Picture url={photo} fit="cover" />}
              </PhotoBox>
            </View>
            {lens && lens !== 'ready' && <Notice inline message={t(`check.lens.${lens}`)} />}
            <ChipGroup
              label={t('check.occasion')}
              options={terms.occasions}
              value={occasion}
              disabled={busy}
              onChange={(chosen) => choose({ ...choice, occasion: chosen })}
              onClear={() => choose({ ...choice, occasion: null })}
            />
          </ScrollPage>
          <FloatingBar>
            <Button
              icon="creation"
              label={t('check.submit')}
              disabled={!subject || !online}
              busy={busy}
              onPress={check}
            />
          </FloatingBar>
        </>
      )}
      {picking === 'outfit' && (
        <OutfitPickerSheet
          title={t('check.outfit')}
          onChange={({ id }) => choose({ occasion: choice.occasion, outfitId: id })}
          onClose={close}
        />
      )}
      {picking === 'photo' && (
        <PhotoSourceSheet
          title={t('check.photo')}
          onPhoto={async (uri) => choose({ occasion: choice.occasion, photo: await keepPhoto(uri) })}
          onClose={close}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ boxes: { flexDirection: 'row', gap: space.md } });

export default OutfitCheckScreen;
