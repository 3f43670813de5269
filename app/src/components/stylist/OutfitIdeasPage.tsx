import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useLookActions } from '../../hooks/useLookActions.ts';
import { useOnline } from '../../hooks/useOnline.ts';
import type { OutfitIdeas } from '../../hooks/useOutfitIdeas.ts';
import { useOffersTryOn } from '../../hooks/useTryOnEngine.ts';
import AiStatus from '../ai/AiStatus.tsx';
import OpenInCanvasButton from '../canvas/OpenInCanvasButton.tsx';
import AppText from '../common/AppText.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import PlanSheet from '../plan/PlanSheet.tsx';
import TryOnButton from '../tryOn/TryOnButton.tsx';
import LookChoices from './LookChoices.tsx';
import LookDetails from './LookDetails.tsx';
import LookFeedback from './LookFeedback.tsx';

type Props = { ideas: OutfitIdeas };

const OutfitIdeasPage = ({ ideas }: Props): ReactElement | null => {
  const { t } = useTranslation(['stylist', 'terms', 'common']);
  const dayLabel = useDayLabel();
  const online = useOnline();
  const offersTryOn = useOffersTryOn();
  const { savedAs, save } = useLookActions();
  const [wanted, setWanted] = useState(0);
  const [planning, setPlanning] = useState(false);
  const { looks, wish, brief } = ideas;
  const index = Math.min(wanted, looks.length - 1);
  const look = looks[index];
  if (!look) return null;

  const proposal = { pieceIds: look.pieceIds, occasion: wish.occasion, source: 'ai' } as const;
  const saved = savedAs(look.pieceIds) !== undefined;
  const found = ideas.request.output?.looks.length ?? 0;
  const weather = wish.conditions ? t(`conditions.${wish.conditions}`) : !brief.weather && t('common:weather.unknown');

  return (
    <>
      <ScrollPage>
        <AiStatus request={ideas.request} />
        <DetailRow
          label={compact([t(`terms:occasion.${wish.occasion}`), dayLabel(wish.date), weather]).join(' · ')}
          value={t('outfit.change')}
          onPress={ideas.request.reset}
        />
        <LookChoices looks={looks} index={index} onChange={setWanted} />
        {found < 3 && (
          <AppText variant="caption" tone="secondary">
            {t('outfit.fewLooks', { count: found })}
          </AppText>
        )}
        <ButtonRow>
          <OpenInCanvasButton look={proposal} />
          {offersTryOn && <TryOnButton subject={{ pieceIds: look.pieceIds }} />}
        </ButtonRow>
        <LookDetails look={look} brief={brief} onChange={(replacement) => ideas.replace(look, replacement)} />
        <LookFeedback pieceIds={look.pieceIds} onRejected={() => ideas.replace(look, null)} onBanned={ideas.dropPair} />
        <Button
          kind="secondary"
          icon="refresh"
          label={t('outfit.regenerate')}
          disabled={!online}
          onPress={ideas.generate}
        />
      </ScrollPage>
      <FloatingBar>
        <ButtonRow>
          <Button
            icon={saved ? 'check' : 'bookmark-outline'}
            label={t(saved ? 'outfit.saved' : 'common:save')}
            disabled={saved}
            onPress={() => save(proposal)}
          />
          <Button icon="calendar-plus" label={t('outfit.plan')} onPress={() => setPlanning(true)} />
        </ButtonRow>
      </FloatingBar>
      {planning && <PlanSheet look={proposal} date={wish.date} onClose={() => setPlanning(false)} />}
    </>
  );
};

export default OutfitIdeasPage;
