import type { CheckOutput } from '@pleat/core/api/stylist';
import { checkOutfit } from '@pleat/core/stylist/check';
import type { Occasion } from '@pleat/core/vocabulary/terms';
import { useNavigation } from '@react-navigation/native';
import { partition } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { useStylist } from '../../hooks/useStylist.ts';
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
  const navigation = useNavigation();
  const stylist = useStylist();
  const { savedAs, save } = useLookActions();
  const [tries, setTries] = useState<{ pieceIds: string[]; check: CheckOutput }[]>([]);
  const tried = tries.at(-1);
  const check = tried?.check ?? answer;
  const isPhoto = 'photo' in subject;
  const saved = !!tried && savedAs(tried.pieceIds) !== undefined;
  const [offers, advice] = partition(check.suggestions, ({ addPieceId }) => !isPhoto || !!addPieceId);

  const tryOut = (pieceIds: string[]): void => {
    const pieces = stylist.garments(pieceIds).map(({ piece }) => piece);
    setTries([...tries, { pieceIds, check: checkOutfit(stylist, pieces, { occasion }) }]);
  };

  return (
    <>
      <ScrollPage key={tries.length}>
        <ScoreCard check={check}>
          {isPhoto ? <Picture url={subject.photo} fit="cover" /> : <OutfitCover look={tried ?? subject} />}
        </ScoreCard>
        {offers.length > 0 && (
          <Section title={t('check.suggestions')} hint={t(isPhoto ? 'check.fromCloset' : 'check.tapToTry')}>
            {offers.map((offer) => (
              <SuggestionCard
                key={offer.text}
                suggestion={offer}
                onPress={() =>
                  isPhoto && offer.addPieceId
                    ? navigation.navigate('Piece', { id: offer.addPieceId })
                    : tryOut(offer.pieceIds)
                }
              />
            ))}
          </Section>
        )}
        <TipsCard title={t('check.strengths')} lines={check.strengths} />
        {check.notes.length + advice.length > 0 && (
          <TipsCard
            title={t('check.notes')}
            icon="lightbulb-outline"
            lines={[...check.notes, ...advice.map(({ text }) => text)]}
          />
        )}
        {isPhoto && <TipsCard title={t('check.seen')} icon="hanger" lines={[check.items.join(', ')]} />}
        {check.suggestions.length === 0 && <TipsCard title={t('check.suggestions')} lines={[t('check.noBetter')]} />}
        <Button kind="secondary" label={t('check.another')} onPress={onRestart} />
      </ScrollPage>
      {tried && (
        <FloatingBar>
          <ButtonRow>
            <Button icon="undo" label={t('common:undo')} onPress={() => setTries(tries.slice(0, -1))} />
            <Button
              label={t(saved ? 'outfit.saved' : 'check.save')}
              disabled={saved}
              onPress={() => save({ pieceIds: tried.pieceIds, occasion: check.occasion, source: 'ai' })}
            />
          </ButtonRow>
        </FloatingBar>
      )}
    </>
  );
};

export default CheckResult;
