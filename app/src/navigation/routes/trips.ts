import EditTripScreen from '../../screens/EditTripScreen.tsx';
import SharedTripScreen from '../../screens/SharedTripScreen.tsx';
import TripScreen from '../../screens/TripScreen.tsx';

export const tripsRoutes = {
  Trip: { screen: TripScreen, linking: 'trips/:id' },
  EditTrip: { screen: EditTripScreen, linking: 'edit-trip' },
  SharedTrip: { screen: SharedTripScreen, linking: 'shared-trips/:id' },
};
