import type { PublicPiece } from '@pleat/core/api/explore';
import { capitalize } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useTerms } from './useTerms.ts';

/** Words a piece of a public look: "Navy striped sweater". */
export const usePieceLabel = (): ((piece: PublicPiece) => string) => {
  const { t } = useTranslation(['explore', 'terms']);
  const { subcategoryLabel } = useTerms();
  return ({ category, subcategory, colors: [color], pattern }) => {
    const words = t('look.piece', {
      color: color ? t(`terms:color.${color}`) : '',
      pattern: pattern ? t(`terms:pattern.${pattern}`) : '',
      kind: subcategory ? subcategoryLabel(subcategory) : t(`terms:category.${category}`),
    });
    return capitalize(words.replace(/\s+/g, ' ').trim());
  };
};
