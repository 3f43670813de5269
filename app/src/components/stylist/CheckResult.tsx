import type { CheckOutput } from '@pleat/core/api/stylist';
import { checkOutfit } from '@pleat/core/stylist/check';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useStylist } from '../../hooks/useStylist.ts';
import PieceStrip from '../closet/PieceStrip.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import Picture from '../common/Picture.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import Section from '../common/Section.tsx';
import TipsCard from '../common/TipsCard.tsx';
import OutfitCover from '../outfit/OutfitCover.tsx';
import ScoreCard from './ScoreCard.tsx';
import SuggestionCard from './SuggestionCard.tsx';

type Props = {
  subject: { pieceIds: string[] } | { photo: string };
  occasion: Occasion | null;
  answer: CheckOutput;
  onRestart: () => void;
};

/** A check, and the swaps tried since. Those are scored on the phone, so they are free. */
const CheckResult = ({ subject, occasion, answer, onRestart }: Props): ReactElement => {
  const { t } = useTranslation(['stylist', 'common']);
  const stylist = useStylist();
  const { savedAs, save } = useLookActions();
  const [tries, setTries] = useState<{ pieceIds: string[]; check: CheckOutput }[]>([]);
  const tried = tries.at(-1);
  const check = tried?.check ?? answer;
  const isPhoto = 'photo' in subject;
  const saved = !!tried && savedAs(tried.pieceIds) !== undefined;
  const owned = usePieces(tried?.pieceIds ?? []);

  const tryOut = (pieceIds: string[]): void => {
    const pieces = [
      ...(answer.seen ?? []).filter(({ id }) => pieceIds.includes(id)),
      ...stylist.garments(pieceIds).map(({ piece }) => piece),
    ];
    setTries([...tries, { pieceIds, check: checkOutfit(stylist, pieces, { occasion, isPhoto }) }]);
  };

  return (
    <>
      <ScrollPage key={tries.length}>
        <ScoreCard check={check}>
          {isPhoto ? <Picture url={subject.photo} fit="cover" /> : <OutfitCover look={tried ?? subject} />}
        </ScoreCard>
        {isPhoto && owned.length > 0 && (
          <Section title={t('check.fromCloset')}>
            <PieceStrip pieces={owned} />
          </Section>
        )}
        {check.suggestions.length > 0 && (
          <Section title={t('check.suggestions')} hint={t('check.tapToTry')}>
            {check.suggestions.map((offer) => (
              <SuggestionCard key={offer.text} suggestion={offer} onPress={() => tryOut(offer.pieceIds)} />
            ))}
          </Section>
        )}
        <TipsCard title={t('check.strengths')} lines={check.strengths} />
        {check.notes.length > 0 && <TipsCard title={t('check.notes')} icon="lightbulb-outline" lines={check.notes} />}
        {isPhoto && (
          <TipsCard title={t(tried ? 'check.scored' : 'check.seen')} icon="hanger" lines={[check.items.join(', ')]} />
        )}
        {check.suggestions.length === 0 && <TipsCard title={t('check.suggestions')} lines={[t('check.noBetter')]} />}
        <Button kind="secondary" label={t('check.another')} onPress={onRestart} />
      </ScrollPage>
      {tried && (
        <FloatingBar>
          <ButtonRow>
            <Button icon="undo" label={t('common:undo')} onPress={() => setTries(tries.slice(0, -1))} />
            {!isPhoto && (
              <Button
                label={t(saved ? 'outfit.saved' : 'check.save')}
                disabled={saved}
                onPress={() => save({ pieceIds: tried.pieceIds, occasion: check.occasion, source: 'ai' })}
              />
            )}
          </ButtonRow>
        </FloatingBar>
      )}
    </>
  );
};

export default CheckResult;
