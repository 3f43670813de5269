import EditTripScreen from '../../screens/EditTripScreen.tsx';
import SharedTripScreen from '../../screens/SharedTripScreen.tsx';
import StyleTripScreen from '../../screens/StyleTripScreen.tsx';
import TripScreen from '../../screens/TripScreen.tsx';

export const tripsRoutes = {
  Trip: { screen: TripScreen, linking: 'trips/:id' },
  StyleTrip: { screen: StyleTripScreen, linking: 'trips/:id/style' },
  EditTrip: { screen: EditTripScreen, linking: 'edit-trip' },
  SharedTrip: { screen: SharedTripScreen, linking: 'shared-trips/:id' },
};
