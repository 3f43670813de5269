import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';

/** Asks whether unsaved changes may be dropped. */
export const useConfirmDiscard = (): (() => Promise<boolean>) => {
  const { t } = useTranslation();
  return () =>
    confirm({
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.stay'),
      danger: true,
    });
};
