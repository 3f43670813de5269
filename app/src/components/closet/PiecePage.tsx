import { duplicatePiece } from '@pleat/core/closet/duplicate';
import type { Piece, PieceFields } from '@pleat/core/records/piece';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '../../hooks/useEdits.ts';
import { useKnownTags } from '../../hooks/useKnownTags.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { usePieceActions } from '../../hooks/usePieceActions.ts';
import { usePieceForm } from '../../hooks/usePieceForm.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { toast } from '../../stores/overlays.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import ChipGroup from '../common/ChipGroup.tsx';
import DetailHeader from '../common/DetailHeader.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import IconButton from '../common/IconButton.tsx';
import Notice from '../common/Notice.tsx';
import Screen from '../common/Screen.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import TagEditor from '../common/TagEditor.tsx';
import RelatedOutfits from '../outfit/RelatedOutfits.tsx';
import SyncNotice from '../sync/SyncNotice.tsx';
import PieceActions from './PieceActions.tsx';
import PieceBasics from './PieceBasics.tsx';
import PiecePhoto from './PiecePhoto.tsx';
import PiecePurchase from './PiecePurchase.tsx';
import PieceStyling from './PieceStyling.tsx';
import WearFigures from './WearFigures.tsx';

type Props = { piece: Piece };

const PiecePage = ({ piece }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'common']);
  const navigation = useNavigation();
  const terms = useTerms();
  const edits = useEdits();
  const { confirmDeletion, deleteAll } = usePieceActions();
  const knownTags = useKnownTags('piece');
  const form = usePieceForm(piece);
  const allowLeaving = useLeaveGuard(form.edited);
  const update = (changes: Partial<PieceFields>): Promise<void> => edits.update('piece', piece.id, changes);

  const save = (): Promise<void> =>
    form.submit(async (_, changed) => {
      await update(changed);
      toast(t('saved'));
    });

  const duplicate = async (): Promise<void> => {
    navigation.dispatch(StackActions.push('Piece', { id: await edits.create('piece', duplicatePiece(piece)) }));
    toast(t('duplicated'));
  };

  const remove = async (): Promise<void> => {
    if (!(await confirmDeletion([piece]))) return;
    allowLeaving();
    navigation.goBack();
    await deleteAll([piece]);
  };

  return (
    <Screen>
      <DetailHeader>
        <IconButton
          icon={piece.favorite ? 'heart' : 'heart-outline'}
          label={t(piece.favorite ? 'removeFavorite' : 'addFavorite')}
          onPress={() => update({ favorite: !piece.favorite })}
        />
        <IconButton icon="trash-can-outline" label={t('delete.label')} onPress={remove} />
      </DetailHeader>
      <SyncNotice />
      <ScrollPage>
        <PiecePhoto piece={piece} />
        <AppText variant="title" role="heading">
          {piece.name}
        </AppText>
        {piece.archived && <Notice inline icon="archive-outline" message={t('archivedNote')} />}
        <TagEditor
          key={piece.editedAt?.tags}
          tags={form.draft.tags}
          known={knownTags}
          onChange={(tags) => form.change({ tags })}
        />
        <WearFigures piece={piece} />
        <ChipGroup
          label={t('field.laundry')}
          options={terms.laundryStates}
          value={piece.laundry}
          onChange={(laundry) => void update({ laundry })}
        />
        <PieceActions piece={piece} />
        <RelatedOutfits pieceId={piece.id} />
        <Section title={t('section.details')}>
          <PieceBasics form={form} />
        </Section>
        <PieceStyling form={form} />
        <PiecePurchase form={form} />
        <ButtonRow>
          <Button kind="secondary" icon="content-copy" label={t('duplicate')} onPress={duplicate} />
          <Button
            kind="secondary"
            icon="archive-outline"
            label={t(piece.archived ? 'restore' : 'archive')}
            onPress={() => update({ archived: !piece.archived })}
          />
        </ButtonRow>
      </ScrollPage>
      {form.edited && (
        <FloatingBar>
          <Button label={t('common:save')} onPress={save} />
        </FloatingBar>
      )}
    </Screen>
  );
};

export default PiecePage;
