import { lowerCase, upperFirst } from 'es-toolkit';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

/** Names a record's field for the member. One without a translation is spelled out from its own name. */
export const useFieldLabel = (): ((field: string) => string) => {
  const { t } = useTranslation('sync');
  return useCallback((field) => t(`field.${field}`, { defaultValue: upperFirst(lowerCase(field)) }), [t]);
};
