import type { Repeat } from '@pleat/core/api/lens';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoPart } from '../services/device/Device.ts';
import { isComplete, type Proposal } from '../services/lens/proposal.ts';
import { confirm, toast } from '../stores/overlays.ts';
import { doubleTapMs } from '../styles/metrics.ts';
import { useAccount } from './useAccount.ts';
import { useDevice } from './useDevice.ts';
import { useImports } from './useImports.ts';
import { useRecordMap } from './useRecords.ts';
import { useShownFailure } from './useShownFailure.ts';

export interface ReviewItem {
  proposal: Proposal;
  /** What it seems to repeat, if that is still in the closet or in this list. */
  repeats: Repeat | undefined;
  chosen: boolean;
  /** The last item that the lens found in its photo. */
  endsPhoto: boolean;
}

export interface Review {
  items: ReviewItem[];
  chosenCount: number;
  toggle: (item: ReviewItem) => Promise<void>;
  addChosen: () => Promise<void>;
  addMissed: (beside: Proposal, part: PhotoPart) => Promise<Proposal>;
  drop: (proposal: Proposal) => Promise<void>;
  dropAll: () => Promise<void>;
  readAgain: (proposal: Proposal) => Promise<void>;
  setShowCutouts: (show: boolean) => void;
}

/** Longer than a toast offers its Undo. */
const undoMs = 10_000;

/** Every complete proposal starts out chosen, unless it is a repeat. */
export const useReview = (): Review => {
  const { t } = useTranslation(['lens', 'common']);
  const navigation = useNavigation();
  const device = useDevice();
  const { imports } = useAccount();
  const { proposals } = useImports();
  const pieces = useRecordMap('piece');
  const showingFailure = useShownFailure();
  const droppedAt = useRef(-Infinity);

  const proposed = new Set(proposals.map(({ id }) => id));
  const asItIsNow = (twin: Repeat): Repeat | undefined => {
    const piece = pieces.get(twin.id);
    if (piece) return { kind: 'piece', id: piece.id, name: piece.name, imageUrl: piece.imageUrl };
    return proposed.has(twin.id) ? twin : undefined;
  };
  const lastFound = new Map(proposals.filter(({ fields }) => fields.cutoutUrl).map(({ photo, id }) => [photo, id]));
  const items = proposals.map((proposal) => {
    const repeats = proposal.repeats ? asItIsNow(proposal.repeats) : undefined;
    const endsPhoto = lastFound.get(proposal.photo) === proposal.id;
    return { proposal, repeats, endsPhoto, chosen: isComplete(proposal) && (proposal.chosen ?? !repeats) };
  });
  const chosen = items.filter((item) => item.chosen).map(({ proposal }) => proposal);

  return {
    items,
    chosenCount: chosen.length,
    toggle: (item) => showingFailure(imports.choose(item.proposal.id, !item.chosen)),
    addChosen: async () => {
      await showingFailure(imports.accept(chosen));
      toast(t('review.added', { count: chosen.length }));
      if (chosen.length === proposals.length) navigation.navigate('Tabs', { screen: 'Closet' }, { pop: true });
    },
    addMissed: (beside, part) =>
      showingFailure(
        device.photos
          .read(beside.photo)
          .then((uri) => device.cropPhoto(uri, part))
          .then((cut) => imports.addMissed(beside, cut)),
      ),
    drop: async (proposal) => {
      // The next card moves under the finger at once, and a double tap must not drop that one too.
      if (performance.now() - droppedAt.current < doubleTapMs) return;
      droppedAt.current = performance.now();
      const undo = { label: t('common:undo'), onPress: () => showingFailure(imports.restore(proposal)) };
      await showingFailure(imports.drop([proposal], undoMs));
      const { name } = proposal.fields;
      toast(name ? t('review.droppedNamed', { name }) : t('review.dropped'), undo);
    },
    dropAll: async () => {
      const question = { title: t('dropAll.title', { count: proposals.length }), message: t('dropAll.message') };
      if (await confirm({ ...question, confirmLabel: t('dropAll.confirm'), danger: true })) {
        void showingFailure(imports.drop(imports.state.getState().proposals));
      }
    },
    readAgain: (proposal) => showingFailure(imports.readAgain(proposal)),
    setShowCutouts: (showCutouts) => imports.state.setState({ showCutouts }),
  };
};
