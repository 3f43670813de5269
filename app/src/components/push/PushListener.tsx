import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { usePushRegistration } from '../../hooks/usePush.ts';
import { useOverlays } from '../../stores/overlays.ts';

type Props = { children: ReactNode };

/** Registers the phone, and opens the screen that a tapped notification names. */
const PushListener = ({ children }: Props): ReactNode => {
  const { push } = useDevice();
  const linkTo = useLinkTo();
  const open = useEffectEvent((path: string): void => {
    // A question about the screen that is left would make no sense on the new one.
    useOverlays.getState().question?.answer(false);
    linkTo(path);
  });
  usePushRegistration();
  useEffect(() => push.onOpen((path) => open(path)), [push]);
  return children;
};

export default PushListener;
