import { uniq } from 'es-toolkit';
import CanvasScreen from '../../screens/CanvasScreen.tsx';

export const canvasRoutes = {
  Canvas: {
    screen: CanvasScreen,
    linking: { path: 'canvas', parse: { pieceIds: (list: string): string[] => uniq(list.split(',')) } },
    // On iOS, dragging a piece to the right would otherwise start the swipe back.
    options: { gestureEnabled: false },
  },
};
