import type { Trip } from '@pleat/core/records/trip';
import { missingCategories } from '@pleat/core/stylist/missing';
import type { ReactElement } from 'react';
import { useRecords } from '../../hooks/useRecords.ts';
import { useTripStyling } from '../../hooks/useTripStyling.ts';
import MissingPieces from '../stylist/MissingPieces.tsx';
import TripProposals from './TripProposals.tsx';
import TripWishForm from './TripWishForm.tsx';

type Props = { trip: Trip };

const StyleTripPage = ({ trip }: Props): ReactElement => {
  const styling = useTripStyling(trip);
  const missing = missingCategories(useRecords('piece'));
  if (styling.request.output) return <TripProposals trip={trip} styling={styling} />;
  if (missing) return <MissingPieces missing={missing} onLeave={styling.request.reset} />;
  return <TripWishForm trip={trip} styling={styling} />;
};

export default StyleTripPage;
