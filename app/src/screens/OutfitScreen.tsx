import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import AbsentOutfit from '../components/outfit/AbsentOutfit.tsx';
import OutfitPage from '../components/outfit/OutfitPage.tsx';
import { useRecord } from '../hooks/useRecords.ts';

type Props = StaticScreenProps<{ id: string }>;

const OutfitScreen = ({ route }: Props): ReactElement => {
  const outfit = useRecord('outfit', route.params.id);
  return outfit ? <OutfitPage key={outfit.id} outfit={outfit} /> : <AbsentOutfit />;
};

export default OutfitScreen;
