import { pieceIdsOf } from '@pleat/core/closet/outfitPieces';
import { pictureForOthers, pieceForOthers, wearForOthers } from '@pleat/core/community/shownToOthers';
import type { Outfit } from '@pleat/core/records/outfit';
import { isEqual, partition } from 'es-toolkit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLook } from '../../hooks/useLook.ts';
import { usePieces } from '../../hooks/usePieces.ts';
import { useProfile } from '../../hooks/useRecords.ts';
import { space } from '../../styles/metrics.ts';
import AppText from '../common/AppText.tsx';
import Notice from '../common/Notice.tsx';
import Picture from '../common/Picture.tsx';
import Section from '../common/Section.tsx';
import CoverTile from '../outfit/CoverTile.tsx';
import PlacedPieces from '../outfit/PlacedPieces.tsx';
import FrozenCover from './FrozenCover.tsx';
import LookBadges from './LookBadges.tsx';
import LookCaption from './LookCaption.tsx';
import LookPieces from './LookPieces.tsx';
import type { LookDraft } from './PublishFields.tsx';

type Props = { draft: LookDraft; saved?: Outfit };

/** A look exactly as other members get it. While a public outfit's items stay as they are, so does its frozen cover. */
const PublishPreview = ({ draft, saved }: Props): ReactElement => {
  const { t } = useTranslation('explore');
  const author = useProfile();
  const { data: frozen } = useLook(saved?.publishedAt && isEqual(saved.items, draft.items) ? saved.id : undefined);
  const [shown, leftOut] = partition(usePieces(pieceIdsOf(draft)), (piece) => !!pictureForOthers(piece));

  if (!frozen && shown.length === 0) return <Notice inline message={t('publish.nothing')} />;
  return (
    <Section title={t('publish.preview')} hint={t('publish.promise')}>
      <View style={styles.preview}>
        <View style={styles.tile}>
          {frozen ? (
            <FrozenCover url={frozen.coverUrl} />
          ) : (
            <CoverTile>
              <PlacedPieces
                items={draft.items.filter(({ pieceId }) => shown.some(({ id }) => id === pieceId))}
                draw={(piece) => <Picture url={pictureForOthers(piece) ?? ''} />}
              />
            </CoverTile>
          )}
          <LookCaption look={{ name: draft.name, author }} />
        </View>
        <View style={styles.facts}>
          <AppText variant="cardTitle">{draft.name}</AppText>
          <LookBadges look={{ ...draft, wearPreference: wearForOthers(draft) }} />
          <LookPieces pieces={frozen?.pieces ?? shown.map(pieceForOthers)} />
        </View>
      </View>
      {!frozen && leftOut.length > 0 && (
        <Notice
          inline
          message={t('publish.leftOut', { count: leftOut.length, names: leftOut.map(({ name }) => name).join(', ') })}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  preview: { flexDirection: 'row', gap: space.lg },
  tile: { width: '44%' },
  facts: { flex: 1, gap: space.md },
});

export default PublishPreview;
