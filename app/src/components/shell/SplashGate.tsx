import { useFonts } from 'expo-font';
import { hide } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useSession } from '../../hooks/useSession.ts';
import { fontFiles } from '../../styles/fonts.ts';

type Props = { children: ReactNode };

/** Holds the splash screen until the fonts and the saved session are read. Neither needs the network. */
const SplashGate = ({ children }: Props): ReactNode => {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const restored = useSession((session) => session.restored);
  const ready = restored && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  return ready ? children : null;
};

export default SplashGate;
