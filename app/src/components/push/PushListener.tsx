import { useLinkTo } from '@react-navigation/native';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useDevice } from '../../hooks/useDevice.ts';
import { usePushRegistration } from '../../hooks/usePush.ts';

type Props = { children: ReactNode };

/** Registers the phone, and opens the screen that a tapped notification names. */
const PushListener = ({ children }: Props): ReactNode => {
  const { push } = useDevice();
  const open = useEffectEvent(useLinkTo());
  usePushRegistration();
  useEffect(() => push.onOpen((path) => open(path)), [push]);
  return children;
};

export default PushListener;
