import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';

export type DiscardWords = { title: string; message: string };

/** Asks whether unsaved changes may be dropped. */
export const useConfirmDiscard = (words?: DiscardWords): (() => Promise<boolean>) => {
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.stay'),
      danger: true,
      ...words,
    });
};
