import { limits } from '@pleat/core/limits';
import type { Trip, TripEvent } from '@pleat/core/records/trip';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useEdits } from '../../hooks/useEdits.ts';
import { useTerms } from '../../hooks/useTerms.ts';
import { confirm } from '../../stores/overlays.ts';
import Button from '../common/Button.tsx';
import ChoiceRow from '../common/ChoiceRow.tsx';
import DateRow from '../common/DateRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import Sheet from '../common/Sheet.tsx';
import TextField from '../common/TextField.tsx';

type Props = {
  trip: Trip;
  /** Without one, the sheet adds an event on `day`. */
  event?: TripEvent;
  day: string;
  onClose: () => void;
};

const EventSheet = ({ trip, event, day, onClose }: Props): ReactElement => {
  const { t } = useTranslation(['trips', 'common', 'terms']);
  const edits = useEdits();
  const { occasions } = useTerms();
  const [title, setTitle] = useState(event?.title ?? '');
  const [occasion, setOccasion] = useState(event?.occasion ?? 'casual');
  const [date, setDate] = useState(event?.date ?? day);

  const save = async (): Promise<void> => {
    const fields = { tripId: trip.id, title: title.trim() || t(`terms:occasion.${occasion}`), occasion, date };
    await (event ? edits.update('tripEvent', event.id, fields) : edits.create('tripEvent', fields));
    onClose();
  };

  const remove = async (id: string): Promise<void> => {
    const question = { title: t('event.deleteTitle'), message: t('event.deleteMessage') };
    if (!(await confirm({ ...question, confirmLabel: t('common:delete'), danger: true }))) return;
    await edits.remove('tripEvent', id);
    onClose();
  };

  const close = async (): Promise<void> => {
    const question = {
      title: t('common:unsaved.title'),
      confirmLabel: t('common:unsaved.discard'),
      cancelLabel: t('common:unsaved.stay'),
    };
    if (title === (event?.title ?? '') || (await confirm({ ...question, danger: true }))) onClose();
  };

  return (
    <Sheet
      title={t(event ? 'event.editTitle' : 'event.add')}
      onClose={() => void close()}
      footer={<Button label={t('common:save')} onPress={save} />}
    >
      <TextField
        label={t('event.title')}
        placeholder={t('event.titleHint')}
        maxLength={limits.nameLength}
        value={title}
        onChangeText={setTitle}
      />
      <View>
        <ChoiceRow label={t('event.occasion')} options={occasions} value={occasion} onChange={setOccasion} />
        <DateRow label={t('event.day')} value={date} min={trip.startDate} max={trip.endDate} onChange={setDate} />
        {event && <DetailRow danger label={t('event.delete')} onPress={() => remove(event.id)} />}
      </View>
    </Sheet>
  );
};

export default EventSheet;
