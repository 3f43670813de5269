import { registry } from '@pleat/core/sync/registry';
import dayjs from 'dayjs';
import { isEqual, isPlainObject, lowerCase, omit, upperFirst } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { mediaUrlsOf } from '../services/photos/mediaFields.ts';
import type { QueueEntry } from '../services/storage/LocalStore.ts';
import { useAccount } from './useAccount.ts';
import { useFieldLabel } from './useFieldLabel.ts';
import { useTerms } from './useTerms.ts';

export interface WriteSummary {
  /** What the member did, such as "New piece". */
  action: string;
  name: string | undefined;
  pictureUrl: string | undefined;
  details: { label: string; value: string }[];
}

type Values = Record<string, unknown>;

/** Ids and coordinates mean nothing to a member, and the rest of these are shown another way. */
const unlisted = /^(name|source|lat|lon|fromPerson|showCutout|.*Url|.*Id)$/;

/** Puts a queued write of any type into words. */
export const useWriteSummary = ({ write, creates }: QueueEntry): WriteSummary => {
  const { t } = useTranslation(['sync', 'common']);
  const { records } = useAccount();
  const fieldLabel = useFieldLabel();
  const { subcategoryLabel, ...choices } = useTerms();
  const terms = Object.values(choices).flat();

  const inWords = (field: string, value: unknown): string => {
    if (value === null || value === '' || isEqual(value, [])) return t('common:notSet');
    if (typeof value === 'boolean') return t(value ? 'value.yes' : 'value.no');
    if (Array.isArray(value)) {
      if (field.endsWith('Ids') || value.some(isPlainObject)) return String(value.length);
      return value.map((item) => inWords(field, item)).join(', ');
    }
    if (typeof value !== 'string') return JSON.stringify(value);
    if (field === 'date') return dayjs(value).format(t('value.dayFormat'));
    return field === 'subcategory'
      ? subcategoryLabel(value)
      : (terms.find((term) => term.value === value)?.label ?? value);
  };

  const defaults: Values = registry[write.type].defaults;
  const values: Values = { ...records.find(write.type, write.id), ...write.fields };
  const touched = omit<Values, string>(write.fields ?? {}, write.untouched ?? []);
  const verb = creates ? 'created' : 'edited';
  const thing = t(`type.${write.type}`, { defaultValue: lowerCase(write.type) });

  return {
    action: upperFirst(t(`action.${write.fields ? verb : 'deleted'}`, { thing })),
    name: typeof values.name === 'string' ? values.name : undefined,
    pictureUrl: mediaUrlsOf(write.type, values)[0],
    details: Object.entries(touched)
      .filter(([field, value]) => !unlisted.test(field) && !(creates && isEqual(value, defaults[field])))
      .map(([field, value]) => ({ label: fieldLabel(field), value: inWords(field, value) })),
  };
};
