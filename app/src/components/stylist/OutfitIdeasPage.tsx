import { compact } from 'es-toolkit';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useEdits } from '../../hooks/useEdits.ts';
import { useDayLabel } from '../../hooks/useDayLabel.ts';
import { useLookActions } from '../../hooks/useLookActions.ts';
import type { OutfitIdeas } from '../../hooks/useOutfitIdeas.ts';
import { toast } from '../../stores/overlays.ts';
import AiStatus from '../ai/AiStatus.tsx';
import OpenInCanvasButton from '../canvas/OpenInCanvasButton.tsx';
import Button from '../common/Button.tsx';
import ButtonRow from '../common/ButtonRow.tsx';
import DetailRow from '../common/DetailRow.tsx';
import FloatingBar from '../common/FloatingBar.tsx';
import ScrollPage from '../common/ScrollPage.tsx';
import PlanSheet from '../plan/PlanSheet.tsx';
import BanPairSheet from './BanPairSheet.tsx';
import LookChoices from './LookChoices.tsx';
import LookDetails from './LookDetails.tsx';
import { useOnline } from '../../hooks/useOnline.ts';

type Props = { ideas: OutfitIdeas };

const OutfitIdeasPage = ({ ideas }: Props): ReactElement | null => {
  const { t } = useTranslation(['stylist', 'terms', 'common']);
  const dayLabel = useDayLabel();
  const online = useOnline();
  const edits = useEdits();
  const { savedAs, save } = useLookActions();
  const [wanted, setWanted] = useState(0);
  const [planning, setPlanning] = useState(false);
  const [banning, setBanning] = useState(false);
  const { looks, wish, brief } = ideas;
  const index = Math.min(wanted, looks.length - 1);
  const look = looks[index];
  if (!look) return null;

  const proposal = { pieceIds: look.pieceIds, occasion: wish.occasion, source: 'ai' } as const;
  const saved = savedAs(look.pieceIds) !== undefined;
  const weather = wish.conditions ? t(`conditions.${wish.conditions}`) : !brief.weather && t('common:weather.unknown');

  const reject = async (): Promise<void> => {
    await edits.create('feedback', { kind: 'rejected', pieceIds: look.pieceIds });
    ideas.replace(look, null);
    toast(t('outfit.rejected'));
  };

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
        <OpenInCanvasButton look={proposal} />
        <LookDetails look={look} brief={brief} onChange={(replacement) => ideas.replace(look, replacement)} />
        <ButtonRow>
          <Button kind="secondary" icon="thumb-down-outline" label={t('outfit.reject')} onPress={reject} />
          <Button kind="secondary" icon="link-off" label={t('ban.title')} onPress={() => setBanning(true)} />
        </ButtonRow>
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
      {banning && <BanPairSheet pieceIds={look.pieceIds} onBanned={ideas.dropPair} onClose={() => setBanning(false)} />}
      {planning && <PlanSheet look={proposal} date={wish.date} onClose={() => setPlanning(false)} />}
    </>
  );
};

export default OutfitIdeasPage;
