import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import CanvasPage from '../components/canvas/CanvasPage.tsx';
import AbsentOutfit from '../components/outfit/AbsentOutfit.tsx';
import type { ProposedLook } from '../hooks/useLookActions.ts';
import { useRecord } from '../hooks/useRecords.ts';
import { useFirstPullDone } from '../hooks/useSyncStatus.ts';

type Props = StaticScreenProps<({ outfitId?: string } & Partial<ProposedLook>) | undefined>;

const CanvasScreen = ({ route }: Props): ReactElement => {
  const { outfitId, ...look } = route.params ?? {};
  const loaded = useFirstPullDone();
  const current = useRecord('outfit', outfitId);
  // Deleting the outfit on another phone must not sweep away the work on this one.
  const [outfit, setOutfit] = useState(current);
  if (current && current !== outfit) setOutfit(current);

  return loaded && (outfit || !outfitId) ? <CanvasPage key={outfitId} outfit={outfit} look={look} /> : <AbsentOutfit />;
};

export default CanvasScreen;
