import NotSavedScreen from '../../screens/NotSavedScreen.tsx';

export const syncRoutes = { NotSaved: { screen: NotSavedScreen, linking: 'not-saved' } };
