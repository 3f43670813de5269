import type { DayLook } from '@pleat/core/plan/looks';
import { useTranslation } from 'react-i18next';
import { useLookActions } from './useLookActions.ts';

export const useLookName = (): ((look: DayLook) => string) => {
  const { t } = useTranslation('calendar');
  const { nameFor } = useLookActions();
  return ({ outfit, pieceIds }) => outfit?.name ?? (pieceIds.length > 0 ? nameFor(pieceIds) : t('entry.deletedOutfit'));
};
