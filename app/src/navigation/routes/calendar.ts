import CalendarScreen from '../../screens/CalendarScreen.tsx';

export const calendarTab = { Calendar: { screen: CalendarScreen, linking: 'calendar' } };

export const calendarRoutes = {};
