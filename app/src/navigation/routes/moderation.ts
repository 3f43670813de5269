import ReportScreen from '../../screens/ReportScreen.tsx';
import ReportsScreen from '../../screens/ReportsScreen.tsx';

export const moderationRoutes = {
  Reports: { screen: ReportsScreen, linking: 'reports' },
  Report: { screen: ReportScreen, linking: 'reports/:id' },
};
