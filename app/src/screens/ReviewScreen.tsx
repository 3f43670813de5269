import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../components/common/Button.tsx';
import DetailHeader from '../components/common/DetailHeader.tsx';
import EmptyState from '../components/common/EmptyState.tsx';
import FloatingBar from '../components/common/FloatingBar.tsx';
import IconButton from '../components/common/IconButton.tsx';
import Screen from '../components/common/Screen.tsx';
import MissedPieceSheet from '../components/lens/MissedPieceSheet.tsx';
import ProposalCard from '../components/lens/ProposalCard.tsx';
import ReviewHeading from '../components/lens/ReviewHeading.tsx';
import SyncNotice from '../components/sync/SyncNotice.tsx';
import { useImports } from '../hooks/useImports.ts';
import { useReview } from '../hooks/useReview.ts';
import type { Proposal } from '../services/lens/proposal.ts';
import { floatingClearance, gutter } from '../styles/metrics.ts';

const ReviewScreen = (): ReactElement => {
  const { t } = useTranslation('lens');
  const navigation = useNavigation();
  const { work, showCutouts } = useImports();
  const review = useReview();
  const [framing, setFraming] = useState<Proposal>();
  const addPhotos = {
    label: t('review.addPhotos'),
    onPress: () => navigation.navigate('AddPiece', undefined, { pop: true }),
  };

  return (
    <Screen>
      <DetailHeader title={t('review.title')}>
        <IconButton icon="camera-plus-outline" {...addPhotos} />
        {review.items.length > 1 && (
          <IconButton icon="delete-sweep-outline" label={t('dropAll.label')} onPress={review.dropAll} />
        )}
      </DetailHeader>
      <SyncNotice />
      {review.items.length === 0 && !work ? (
        <EmptyState
          icon="hanger"
          title={t('review.emptyTitle')}
          message={t('review.emptyMessage')}
          action={addPhotos}
        />
      ) : (
        <FlashList
          data={review.items}
          keyExtractor={({ proposal }) => proposal.id}
          ListHeaderComponent={<ReviewHeading onShowCutouts={review.setShowCutouts} />}
          renderItem={({ item }) => (
            <ProposalCard
              item={item}
              review={review}
              showCutout={showCutouts}
              onMissed={() => setFraming(item.proposal)}
            />
          )}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={styles.list}
        />
      )}
      {review.chosenCount > 0 && (
        <FloatingBar>
          <Button label={t('review.add', { count: review.chosenCount })} onPress={review.addChosen} />
        </FloatingBar>
      )}
      {framing && (
        <MissedPieceSheet
          photo={framing.photo}
          onChoose={async (part) => {
            const { id } = await review.addMissed(framing, part);
            setFraming(undefined);
            navigation.navigate('NewPiece', { id });
          }}
          onClose={() => setFraming(undefined)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ list: { padding: gutter, paddingBottom: floatingClearance } });

export default ReviewScreen;
