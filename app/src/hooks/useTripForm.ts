import { addDays } from '@pleat/core/dates';
import type { Trip, TripFields } from '@pleat/core/records/trip';
import { tripProblem } from '@pleat/core/sync/problems';
import { carriedDay, isDuring, lengthOf } from '@pleat/core/trips/days';
import { isHistory } from '@pleat/core/trips/effects';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';
import { useEdits } from './useEdits.ts';
import { useLeaveGuard } from './useLeaveGuard.ts';
import { useToday } from './useToday.ts';
import { useTripEvents } from './useTripEvents.ts';

type TripForm = {
  draft: Partial<TripFields> & Pick<TripFields, 'name' | 'startDate' | 'endDate'>;
  errors: Partial<Record<'destination' | 'name' | 'dates', string>>;
  change: (changes: Partial<TripFields>) => void;
  /** A start past the end takes the end along. */
  moveStart: (startDate: string) => void;
  save: () => Promise<void>;
  remove: (trip: Trip) => Promise<void>;
};

export const useTripForm = (trip: Trip | undefined): TripForm => {
  const { t } = useTranslation(['trips', 'common']);
  const navigation = useNavigation();
  const edits = useEdits();
  const today = useToday();
  const events = useTripEvents(trip?.id ?? '');
  const [changes, setChanges] = useState<Partial<TripFields>>({});
  const [tried, setTried] = useState(false);
  const release = useLeaveGuard(Object.keys(changes).length > 0);

  const draft = { name: '', startDate: addDays(today, 1), endDate: addDays(today, 3), ...trip, ...changes };
  const change = (more: Partial<TripFields>): void => setChanges({ ...changes, ...more });
  const dates = tripProblem(draft)?.message;
  const blanks = {
    ...(!draft.destination && { destination: t('form.noDestination') }),
    ...(!draft.name.trim() && { name: t('form.noName') }),
  };

  const acceptsMoves = async (before: Trip): Promise<boolean> => {
    const count = events.filter(
      ({ date, look }) => !isHistory(look?.entry) && !isDuring(carriedDay(date, before, draft), draft),
    ).length;
    return (
      count === 0 ||
      confirm({
        title: t('form.outside', { count }),
        message: t('form.outsideMessage'),
        confirmLabel: t('form.changeDates'),
      })
    );
  };

  return {
    draft,
    errors: { dates, ...(tried && blanks) },
    change,
    moveStart: (startDate) =>
      change(
        startDate > draft.endDate
          ? { startDate, endDate: addDays(startDate, Math.max(0, lengthOf(draft) - 1)) }
          : { startDate },
      ),
    save: async () => {
      setTried(true);
      if (dates !== undefined || Object.keys(blanks).length > 0) return;
      if (!trip) {
        const id = await edits.create('trip', draft);
        release();
        navigation.dispatch(StackActions.replace('Trip', { id }));
      } else if (await acceptsMoves(trip)) {
        await edits.update('trip', trip.id, changes);
        release();
        navigation.goBack();
      }
    },
    remove: async ({ id }) => {
      const question = { title: t('form.deleteTitle'), message: t('form.deleteMessage') };
      if (!(await confirm({ ...question, confirmLabel: t('common:delete'), danger: true }))) return;
      release();
      navigation.dispatch(StackActions.popToTop());
      await edits.remove('trip', id);
    },
  };
};
