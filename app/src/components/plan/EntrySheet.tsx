import type { DayLook } from '@pleat/core/plan/looks';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { useLookName } from '../../hooks/useLookName.ts';
import { usePlanActions } from '../../hooks/usePlanActions.ts';
import { usePieceLookup } from '../../hooks/usePieces.ts';
import { useRecord } from '../../hooks/useRecords.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { useToday } from '../../hooks/useToday.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import ChoiceRow from '../common/ChoiceRow.tsx';
import DateRow from '../common/DateRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import Sheet from '../common/Sheet.tsx';
import LookPicker from './LookPicker.tsx';

type Props = {
  look: DayLook;
  onClose: () => void;
  /** Closes the day's sheet too, ahead of opening another screen. */
  onLeave: () => void;
};

const EntrySheet = ({ look, onClose, onLeave }: Props): ReactElement => {
  const { t } = useTranslation('calendar');
  const navigation = useNavigation();
  const piecesOf = usePieceLookup();
  const today = useToday();
  const nameOf = useLookName();
  const { occasions } = useTerms();
  const { update } = useEdits();
  const { move, remove, replan } = usePlanActions();
  const [replacing, setReplacing] = useState(false);
  const { entry, pieceIds, outfit } = look;
  const event = useRecord('tripEvent', entry.tripEventId);
  const unmarked = entry.status === 'planned';

  const open = (screen: 'Piece' | 'Outfit' | 'Trip', id: string): void => {
    onLeave();
    navigation.navigate(screen, { id });
  };

  return (
    <Sheet title={nameOf(look)} onClose={onClose}>
      <PieceStrip pieces={piecesOf(pieceIds)} onPress={({ id }) => open('Piece', id)} />
      <View>
        {event ? (
          <DetailRow label={t('entry.trip')} value={event.title} onPress={() => open('Trip', event.tripId)} />
        ) : (
          <>
            <ChoiceRow
              label={t('entry.occasion')}
              options={occasions}
              value={entry.occasion}
              onChange={(occasion) => update('plan', entry.id, { occasion })}
            />
            <DateRow
              label={t('entry.date')}
              value={entry.date}
              max={unmarked ? undefined : today}
              onChange={(day) => move(entry, day)}
            />
          </>
        )}
        {unmarked && <DetailRow label={t('entry.replace')} onPress={() => setReplacing(true)} />}
        {outfit && <DetailRow label={t('entry.open')} onPress={() => open('Outfit', outfit.id)} />}
        <DetailRow danger label={t('entry.remove')} onPress={() => remove(entry)} />
      </View>
      {replacing && (
        <LookPicker
          title={t('entry.replace')}
          startWith={pieceIds}
          onChange={(chosen) => replan(entry, chosen)}
          onClose={() => setReplacing(false)}
        />
      )}
    </Sheet>
  );
};

export default EntrySheet;
