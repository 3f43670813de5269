import { zodResolver } from '@hookform/resolvers/zod';
import { readTypedAmount } from '@pleat/core/money/typedAmount';
import { pieceFields, type PieceFields } from '@pleat/core/records/piece';
import type { Category } from '@pleat/core/vocabulary/terms';
import { isEqual, pick, pickBy } from 'es-toolkit';
import type { TFunction } from 'i18next';
import { useForm, useWatch, type FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { toast } from '../stores/overlays.ts';

const described = pieceFields.omit({
  imageUrl: true,
  cutoutUrl: true,
  showCutout: true,
  fromPerson: true,
  laundry: true,
  favorite: true,
  archived: true,
});

export type PieceDescription = z.infer<typeof described>;

/** As it stands in the form: the category may be unchosen, and the price is as typed. */
export type PieceDraft = Omit<PieceDescription, 'category'> & { category: Category | null };

const draftSchema = (t: TFunction<'closet'>): z.ZodType<PieceDescription, PieceDraft> =>
  described
    .extend({
      category: described.shape.category.nullable().pipe(described.shape.category),
      price: z.string().trim().nullable(),
    })
    .transform((draft, context) => {
      if (!draft.price) return { ...draft, price: null };
      const read = readTypedAmount(draft.price, draft.currency);
      if (read.kind === 'amount') return { ...draft, price: read.amount };
      const message =
        read.kind === 'ambiguous'
          ? t('price.ambiguous', { first: read.readings[0], second: read.readings[1] })
          : t(`price.${read.kind}`, { currency: draft.currency });
      context.addIssue({ code: 'custom', path: ['price'], message });
      return draft;
    });

export type PieceForm = {
  draft: PieceDraft;
  change: (changes: Partial<PieceDraft>) => void;
  errors: FieldErrors<PieceDraft>;
  edited: boolean;
  /** Calls `save` if the draft is valid, with all of it and with only what the member changed. */
  submit: (save: (all: PieceDescription, changed: Partial<PieceFields>) => unknown) => Promise<void>;
};

/** Fields that the member has not touched follow `initial`, so an edit from another phone shows and is kept. */
export const usePieceForm = (initial: PieceDraft): PieceForm => {
  const { t } = useTranslation('closet');
  const values = pick(initial, described.keyof().options);
  const form = useForm<PieceDraft, unknown, PieceDescription>({
    values,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(draftSchema(t)),
  });
  const draft = useWatch({ control: form.control }) as PieceDraft;
  const { errors, dirtyFields, isSubmitted } = form.formState;

  return {
    draft,
    errors,
    edited: !isEqual(draft, values),
    change: (changes) => {
      for (const [name, value] of Object.entries(changes))
        form.setValue(name as keyof PieceDraft, value, { shouldDirty: true, shouldValidate: isSubmitted });
    },
    submit: (save) =>
      form.handleSubmit(
        async (all) => {
          await save(
            all,
            pickBy(all, (_, name) => name in dirtyFields),
          );
          form.reset(all, { keepDirtyValues: false });
        },
        (found) =>
          toast(
            found.price?.message ??
              t(found.category ? 'form.needsCategory' : found.name ? 'form.needsName' : 'form.invalid'),
          ),
      )(),
  };
};
