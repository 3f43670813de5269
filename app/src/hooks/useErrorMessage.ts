import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import errors from '../locales/en/errors.json';
import { ApiError } from '../services/api/ApiError.ts';

const isTranslated = (code: string): code is keyof typeof errors.codes => Object.hasOwn(errors.codes, code);

/** Words any failure for a member: by its code, or else as the server put it. */
export const useErrorMessage = (): ((error: unknown) => string) => {
  const { t } = useTranslation('errors');
  return useCallback(
    (error) => {
      if (!(error instanceof ApiError)) return t('unexpected');
      return isTranslated(error.code) ? t(`codes.${error.code}`) : error.message;
    },
    [t],
  );
};
