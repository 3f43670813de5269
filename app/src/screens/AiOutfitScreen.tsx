import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import AiStatus from '../components/ai/AiStatus.tsx';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import Screen from '../components/common/Screen.tsx';
import ScrollPage from '../components/common/ScrollPage.tsx';
import MissingPieces from '../components/stylist/MissingPieces.tsx';
import OutfitIdeasPage from '../components/stylist/OutfitIdeasPage.tsx';
import OutfitWishForm from '../components/stylist/OutfitWishForm.tsx';
import Notice from '../components/common/Notice.tsx';
import { useOnline } from '../hooks/useOnline.ts';
import { useOutfitIdeas } from '../hooks/useOutfitIdeas.ts';
import { useToday } from '../hooks/useToday.ts';

type Props = StaticScreenProps<{ pieceId?: string; date?: string } | undefined>;

const AiOutfitScreen = ({ route: { params } }: Props): ReactElement => {
  const { t } = useTranslation('stylist');
  const today = useToday();
  const online = useOnline();
  const ideas = useOutfitIdeas({
    occasion: 'casual',
    date: params?.date ?? today,
    pinnedIds: params?.pieceId ? [params.pieceId] : [],
  });

  return (
    <Screen>
      <DetailHeader title={t('outfit.title')} />
      {ideas.looks.length > 0 ? (
        <OutfitIdeasPage ideas={ideas} />
      ) : ideas.missing ? (
        <MissingPieces missing={ideas.missing} onLeave={ideas.request.reset} />
      ) : (
        <>
          <ScrollPage>
            <AiStatus request={ideas.request} />
            {ideas.request.output?.looks.length === 0 && <Notice inline message={t('outfit.noLook')} />}
            <OutfitWishForm wish={ideas.wish} onChange={ideas.changeWish} />
          </ScrollPage>
          <FloatingBar>
            <Button
              icon="creation"
              label={t('outfit.generate')}
              disabled={!online}
              busy={ideas.request.status === 'waiting'}
              onPress={ideas.generate}
            />
          </FloatingBar>
        </>
      )}
    </Screen>
  );
};

export default AiOutfitScreen;
