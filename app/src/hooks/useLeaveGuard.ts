import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm } from '../stores/overlays.ts';

/** Asks before any way of leaving drops unsaved changes. Call the result once they are saved, to leave unasked. */
export const useLeaveGuard = (unsaved: boolean): (() => void) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) {
      leave();
      return;
    }
    const question = {
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.discard'),
      cancelLabel: t('unsaved.stay'),
      danger: true,
    };
    void confirm(question).then((discard) => {
      if (discard) leave();
    });
  });

  return () => {
    released.current = true;
  };
};
