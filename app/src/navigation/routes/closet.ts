import AddPieceScreen from '../../screens/AddPieceScreen.tsx';
import ClosetScreen from '../../screens/ClosetScreen.tsx';
import LaundryScreen from '../../screens/LaundryScreen.tsx';
import PieceScreen from '../../screens/PieceScreen.tsx';

export const closetTab = { Closet: { screen: ClosetScreen, linking: 'closet' } };

export const closetRoutes = {
  AddPiece: { screen: AddPieceScreen, linking: 'add' },
  Piece: { screen: PieceScreen, linking: 'pieces/:id' },
  Laundry: { screen: LaundryScreen, linking: 'laundry' },
};
