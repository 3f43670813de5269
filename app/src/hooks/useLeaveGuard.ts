import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { type DiscardWords, useConfirmDiscard } from './useConfirmDiscard.ts';

/** Asks before any way of leaving drops unsaved changes. Call the result once they are saved, to leave unasked. */
export const useLeaveGuard = (unsaved: boolean, words?: DiscardWords): (() => void) => {
  const confirmDiscard = useConfirmDiscard(words);
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (released.current) {
      leave();
      return;
    }
    void confirmDiscard().then((discard) => {
      if (discard) leave();
    });
  });

  return () => {
    released.current = true;
  };
};
