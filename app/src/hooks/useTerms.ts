import { knownSubcategory } from '@pleat/core/vocabulary/subcategories';
import * as terms from '@pleat/core/vocabulary/terms';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Choice } from '../components/common/ChipGroup.tsx';

type Terms = {
  categories: Choice<terms.Category>[];
  colors: Choice<terms.ColorName>[];
  patterns: Choice<terms.Pattern>[];
  materials: Choice<terms.Material>[];
  seasons: Choice<terms.Season>[];
  occasions: Choice<terms.Occasion>[];
  styleTags: Choice<terms.StyleTag>[];
  fits: Choice<terms.Fit>[];
  wearPreferences: Choice<terms.WearPreference>[];
  laundryStates: Choice<terms.Laundry>[];
  /** A listed subcategory translated, or a free-typed one as typed. */
  subcategoryLabel: (subcategory: string) => string;
};

/** The vocabulary as translated choices for chips and pickers. */
export const useTerms = (): Terms => {
  const { t } = useTranslation('terms');
  return useMemo(
    () => ({
      categories: terms.categories.map((value) => ({ value, label: t(`category.${value}`) })),
      colors: terms.colorNames.map((value) => ({ value, label: t(`color.${value}`), swatch: terms.swatches[value] })),
      patterns: terms.patterns.map((value) => ({ value, label: t(`pattern.${value}`) })),
      materials: terms.materials.map((value) => ({ value, label: t(`material.${value}`) })),
      seasons: terms.seasons.map((value) => ({ value, label: t(`season.${value}`) })),
      occasions: terms.occasions.map((value) => ({ value, label: t(`occasion.${value}`) })),
      styleTags: terms.styleTags.map((value) => ({ value, label: t(`style.${value}`) })),
      fits: terms.fits.map((value) => ({ value, label: t(`fit.${value}`) })),
      wearPreferences: terms.wearPreferences.map((value) => ({ value, label: t(`wear.${value}`) })),
      laundryStates: terms.laundryStates.map((value) => ({ value, label: t(`laundry.${value}`) })),
      subcategoryLabel: (subcategory) => {
        const known = knownSubcategory(subcategory);
        return known ? t(`subcategory.${known}`) : subcategory;
      },
    }),
    [t],
  );
};
