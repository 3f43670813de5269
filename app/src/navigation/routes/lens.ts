import NewPieceScreen from '../../screens/NewPieceScreen.tsx';
import ReviewScreen from '../../screens/ReviewScreen.tsx';

export const lensRoutes = {
  Review: { screen: ReviewScreen, linking: 'review' },
  NewPiece: { screen: NewPieceScreen, linking: 'review/:id' },
};
