import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `active`, Android's back button runs `action` in place of leaving the screen. */
export const useBackAction = (active: boolean, action: () => void): void => {
  const focused = useIsFocused();
  const act = useEffectEvent(action);
  useEffect(() => {
    if (!active || !focused || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      act();
      return true;
    });
    return () => listener.remove();
  }, [active, focused]);
};
