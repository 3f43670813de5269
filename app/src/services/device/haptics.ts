import { noop } from 'es-toolkit';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** What the member feels. A phone that cannot vibrate has missed nothing, so failures are dropped. */
export const haptics = {
  pickUp: (): void => void impactAsync(ImpactFeedbackStyle.Medium).catch(noop),
  success: (): void => void notificationAsync(NotificationFeedbackType.Success).catch(noop),
};
