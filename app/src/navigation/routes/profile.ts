import ImportScreen from '../../screens/ImportScreen.tsx';
import ProfileScreen from '../../screens/ProfileScreen.tsx';
import SettingsScreen from '../../screens/SettingsScreen.tsx';
import StyleProfileScreen from '../../screens/StyleProfileScreen.tsx';

export const profileRoutes = {
  Profile: { screen: ProfileScreen, linking: 'profile' },
  StyleProfile: { screen: StyleProfileScreen, linking: 'profile/style' },
  Settings: { screen: SettingsScreen, linking: 'settings' },
  Import: { screen: ImportScreen, linking: 'settings/import' },
};
