import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import { limits } from '@pleat/core/limits';
import { outfitFields, type Outfit, type OutfitFields } from '@pleat/core/records/outfit';
import { useNavigation } from '@react-navigation/native';
import { isEqual } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { useKnownTags } from '../../hooks/useKnownTags.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { useOutfitDeletion } from '../../hooks/useOutfitDeletion.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { toast } from '../../stores/overlays.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import ChoiceRow from '../common/ChoiceRow.tsx';
import DetailHeader from '../common/DetailHeader.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import IconButton from '../common/IconButton.tsx';
import InputRow from '../common/InputRow.tsx';
import Screen from '../common/Screen.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import TagEditor from '../common/TagEditor.tsx';
import VisibilityCard from '../explore/VisibilityCard.tsx';
import SyncNotice from '../sync/SyncNotice.tsx';
import TryOnStrip from '../tryOn/TryOnStrip.tsx';
import IncompleteCard from './IncompleteCard.tsx';
import OutfitActions from './OutfitActions.tsx';
import OutfitHero from './OutfitHero.tsx';

type Props = { outfit: Outfit };

const OutfitPage = ({ outfit }: Props): ReactElement => {
  const { t } = useTranslation(['outfits', 'common']);
  const navigation = useNavigation();
  const terms = useTerms();
  const edits = useEdits();
  const deleteOutfits = useOutfitDeletion();
  const knownTags = useKnownTags('outfit');
  const pieces = usePieces(pieceIdsOf(outfit));
  // Only what the member touched is held here, so an edit from another phone shows and is kept.
  const [changes, setChanges] = useState<Partial<OutfitFields>>({});
  const change = (more: Partial<OutfitFields>): void => setChanges({ ...changes, ...more });
  const draft = { ...outfit, ...changes };
  const edited = !isEqual(draft, outfit);
  const named = outfitFields.shape.name.safeParse(draft.name).success;
  const allowLeaving = useLeaveGuard(edited);

  const save = async (): Promise<void> => {
    await edits.update('outfit', outfit.id, changes);
    setChanges({});
    toast(t('saved'));
  };

  const leave = (): void => {
    allowLeaving();
    navigation.goBack();
  };

  return (
    <Screen>
      <DetailHeader>
        <IconButton icon="trash-can-outline" label={t('delete.label')} onPress={() => deleteOutfits([outfit], leave)} />
      </DetailHeader>
      <SyncNotice />
      <ScrollPage>
        <OutfitHero outfit={outfit} />
        <AppText variant="title" role="heading">
          {outfit.name}
        </AppText>
        {outfit.incomplete && <IncompleteCard outfit={outfit} />}
        {pieces.length > 0 && <OutfitActions outfit={outfit} />}
        <TryOnStrip outfitId={outfit.id} />
        <VisibilityCard outfit={outfit} />
        {pieces.length > 0 && (
          <Section title={t('pieces')}>
            <PieceStrip pieces={pieces} />
          </Section>
        )}
        <Section title={t('details')}>
          <TagEditor
            key={outfit.editedAt?.tags}
            tags={draft.tags}
            known={knownTags}
            onChange={(tags) => change({ tags })}
          />
          <View>
            <InputRow
              label={t('field.name')}
              maxLength={limits.nameLength}
              value={draft.name}
              onChangeText={(name) => change({ name })}
              error={named ? undefined : t('needsName')}
            />
            <ChoiceRow
              label={t('field.occasion')}
              options={terms.occasions}
              value={draft.occasion}
              onChange={(occasion) => change({ occasion })}
              onClear={() => change({ occasion: null })}
            />
          </View>
          <ChipGroup
            multiple
            scroll
            label={t('field.seasons')}
            options={terms.seasons}
            value={draft.seasons}
            onChange={(seasons) => change({ seasons })}
          />
        </Section>
      </ScrollPage>
      {edited && (
        <FloatingBar>
          <Button label={t('common:save')} disabled={!named} onPress={save} />
        </FloatingBar>
      )}
    </Screen>
  );
};

export default OutfitPage;
