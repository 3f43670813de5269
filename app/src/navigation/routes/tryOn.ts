import TryOnHistoryScreen from '../../screens/TryOnHistoryScreen.tsx';
import TryOnResultScreen from '../../screens/TryOnResultScreen.tsx';
import TryOnScreen from '../../screens/TryOnScreen.tsx';

const ids = (list: string): string[] => list.split(',');

export const tryOnRoutes = {
  TryOn: { screen: TryOnScreen, linking: { path: 'try-on', parse: { pieceIds: ids, productIds: ids } } },
  TryOnHistory: { screen: TryOnHistoryScreen, linking: 'try-ons' },
  // On iOS, dragging the divider to the right would otherwise start the swipe back.
  TryOnResult: { screen: TryOnResultScreen, linking: 'try-ons/:id', options: { fullScreenGestureEnabled: false } },
};
