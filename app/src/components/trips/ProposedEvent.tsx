import { isHistory } from '@pleat/core/trips/effects';
import { difference } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { usePieces } from '../../hooks/usePieces.ts';
import type { Proposal, TripStyling } from '../../hooks/useTripStyling.ts';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import Sheet from '../common/Sheet.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';
import LookDetails from '../stylist/LookDetails.tsx';
import EventRow from './EventRow.tsx';

type Props = { proposal: Proposal; styling: TripStyling; onApprove: () => unknown };

const ProposedEvent = ({ proposal, styling, onApprove }: Props): ReactElement => {
  const { t } = useTranslation('trips');
  const { event, look, approved } = proposal;
  const names = usePieces(look.pieceIds).map(({ name }) => name);
  const [swapping, setSwapping] = useState(false);
  const notes = difference(look.notes, styling.notes);
  const row = { event, cover: <OutfitCover look={look} />, detail: names.join(', ') };

  if (isHistory(event.look?.entry)) return <EventRow {...row} />;
  return (
    <>
      <EventRow {...row} onPress={() => setSwapping(true)} />
      {notes.length > 0 && (
        <AppText variant="caption" tone="accentText">
          {notes.join(' ')}
        </AppText>
      )}
      <ButtonRow>
        <Button kind="secondary" label={t('style.redo')} onPress={() => styling.redo(proposal)} />
        <Button kind="secondary" label={t('style.swap')} onPress={() => setSwapping(true)} />
        <Button
          kind="secondary"
          label={t(approved ? 'style.approved' : 'style.approve')}
          disabled={approved}
          onPress={onApprove}
        />
      </ButtonRow>
      {swapping && (
        <Sheet title={event.title} onClose={() => setSwapping(false)}>
          <LookDetails
            look={look}
            brief={styling.briefFor(proposal)}
            onChange={(swapped) => styling.change(proposal, swapped)}
          />
        </Sheet>
      )}
    </>
  );
};

export default ProposedEvent;
