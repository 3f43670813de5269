import { pictureOf } from '@pleat/core/records/piece';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../hooks/useAccount.ts';
import { useImports } from '../../hooks/useImports.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { useProposalForm } from '../../hooks/useProposalForm.ts';
import { useShownFailure } from '../../hooks/useShownFailure.ts';
import { isComplete, isUnread, type Proposal } from '../../services/lens/proposal.ts';
import { toast } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import IconButton from '../common/IconButton.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import SwitchRow from '../common/SwitchRow.tsx';
import PauseNotice from '../lens/PauseNotice.tsx';
import PieceBasics from './PieceBasics.tsx';
import PieceHero from './PieceHero.tsx';
import PiecePurchase from './PiecePurchase.tsx';
import PieceStyling from './PieceStyling.tsx';

type Props = { proposal: Proposal };

/** Describes a photo by hand, or corrects what the lens proposed. One that needed the member leads to the next. */
const NewPieceForm = ({ proposal }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'lens']);
  const navigation = useNavigation();
  const { imports } = useAccount();
  const { proposals, pause, showCutouts } = useImports();
  const showingFailure = useShownFailure();
  const form = useProposalForm(proposal);
  const allowLeaving = useLeaveGuard(form.edited);
  const [showCutout, setShowCutout] = useState(showCutouts);

  const needsMember = (other: Proposal): boolean => (isUnread(other) ? !!pause : !isComplete(other));
  const later = isComplete(proposal) ? [] : proposals.filter((one) => one.order > proposal.order && needsMember(one));
  const openNext = (): void => navigation.dispatch(StackActions.replace('NewPiece', { id: later[0]?.id }));

  const save = (): Promise<void> =>
    form.submit(async (description) => {
      await showingFailure(imports.accept([proposal], { ...description, showCutout }));
      toast(t('add.added', { name: description.name }));
      allowLeaving();
      if (later.length > 0) openNext();
      else if (imports.state.getState().proposals.length > 0) navigation.dispatch(StackActions.popTo('Review'));
      else navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true });
    });

  return (
    <>
      <ScrollPage>
        <PieceHero short url={pictureOf({ ...proposal.fields, showCutout })} label={t('add.photo')}>
          {later.length > 0 && (
            <IconButton icon="skip-next-outline" fill="page" label={t('add.skip')} onPress={openNext} />
          )}
        </PieceHero>
        {pause && isUnread(proposal) && <PauseNotice pause={pause} />}
        {!!proposal.fields.cutoutUrl && (
          <SwitchRow label={t('lens:cutout.show')} value={showCutout} onChange={setShowCutout} />
        )}
        <PieceBasics form={form} />
        <PieceStyling form={form} />
        <PiecePurchase form={form} />
      </ScrollPage>
      <FloatingBar>
        <Button
          label={later.length > 0 ? t('add.saveAndNext', { count: later.length }) : t('add.save')}
          onPress={save}
        />
      </FloatingBar>
    </>
  );
};

export default NewPieceForm;
