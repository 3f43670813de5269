import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { InvalidEdit } from '../services/sync/drafts.ts';
import { withoutContent } from '../services/sync/failures.ts';
import { toast } from '../stores/overlays.ts';
import { useDevice } from './useDevice.ts';
import { useFieldLabel } from './useFieldLabel.ts';

/**
 * Tells the member when a write to the phone fails. The promise still rejects, so a form that awaits it stays open,
 * and it counts as handled, so a caller with nothing more to do can leave it.
 */
export const useShownFailure = (): (<T>(write: Promise<T>) => Promise<T>) => {
  const { t } = useTranslation('sync');
  const { reportError } = useDevice();
  const fieldLabel = useFieldLabel();
  return useCallback(
    (write) => {
      write.catch((error: unknown) => {
        if (error instanceof InvalidEdit) {
          const { field, message } = error;
          toast(field ? t('failed.field', { field: fieldLabel(field), message }) : t('failed.rule', { message }));
        } else {
          reportError(withoutContent(error), { area: 'storage' });
          toast(t('failed.storage'));
        }
      });
      return write;
    },
    [t, reportError, fieldLabel],
  );
};
