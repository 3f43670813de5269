import { noOutfitFilter } from '@pleat/core/outfits/browse';
import type { Outfit } from '@pleat/core/records/outfit';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { OutfitsView } from '../../hooks/useOutfitsView.ts';
import { useFirstPullDone } from '../../hooks/useSyncStatus.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import EmptyState from '../common/EmptyState.tsx';
import Loading from '../common/Loading.tsx';
import type { TileBehavior } from '../common/SelectableTile.tsx';
import TagFilter from '../common/TagFilter.tsx';
import TileGrid from '../common/TileGrid.tsx';
import OutfitTile from './OutfitTile.tsx';

type Props = {
  view: OutfitsView;
  behaviorOf: (outfit: Outfit) => TileBehavior;
  onCreate: () => void;
  actionOf?: (outfit: Outfit) => ReactNode;
};

/** Tags and the grid, as the Outfits tab and the outfit picker both show them. */
const OutfitBrowser = ({ view, behaviorOf, onCreate, actionOf }: Props): ReactElement => {
  const { t } = useTranslation('outfits');
  const loaded = useFirstPullDone();

  if (view.hasNone) {
    const action = { label: t('empty.action'), onPress: onCreate };
    return loaded ? (
      <EmptyState icon="cards-outline" title={t('empty.title')} message={t('empty.message')} action={action} />
    ) : (
      <Loading />
    );
  }

  return (
    <>
      <View style={styles.tags}>
        <TagFilter counts={view.tagCounts} value={view.filter.tags} onChange={(tags) => view.change({ tags })} />
      </View>
      {view.shown.length > 0 ? (
        <TileGrid
          items={view.shown}
          columns={2}
          query={view.filter}
          renderTile={(outfit) => <OutfitTile outfit={outfit} action={actionOf?.(outfit)} {...behaviorOf(outfit)} />}
        />
      ) : (
        <EmptyState
          icon="magnify"
          title={t('noMatch.title')}
          action={{ label: t('noMatch.action'), onPress: () => view.change(noOutfitFilter) }}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  tags: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
});

export default OutfitBrowser;
