import ShoppingScreen from '../../screens/ShoppingScreen.tsx';

export const shopRoutes = { Shopping: { screen: ShoppingScreen, linking: 'shopping' } };
