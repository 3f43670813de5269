import type { Piece } from '@pleat/core/records/piece';
import { categories } from '@pleat/core/vocabulary/terms';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ClosetView } from '../../hooks/useClosetView.ts';
import { colors } from '../../styles/colors.ts';
import { space } from '../../styles/metrics.ts';
import EmptyState from '../common/EmptyState.tsx';
import PillRow from '../common/PillRow.tsx';
import type { TileBehavior } from '../common/SelectableTile.tsx';
import TagFilter from '../common/TagFilter.tsx';
import TileGrid from '../common/TileGrid.tsx';
import PieceTile from './PieceTile.tsx';

type Props = {
  view: ClosetView;
  behaviorOf: (piece: Piece) => TileBehavior;
  /** Shown while the member owns nothing at all. */
  empty: ReactElement;
};

/** Category pills, tags and the grid, as the closet and its tray both show them. */
const ClosetBrowser = ({ view, behaviorOf, empty }: Props): ReactElement => {
  const { t } = useTranslation(['closet', 'terms']);
  const pills = (['all', ...categories] as const).map((value) => ({
    value,
    label: value === 'all' ? t('all') : t(`terms:categories.${value}`),
    count: view.counts[value] ?? 0,
  }));
  const nothing = view.ownsNothing ? (
    empty
  ) : (
    <EmptyState
      icon="magnify"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: view.clear }}
    />
  );

  return (
    <>
      <View style={styles.filters}>
        <PillRow options={pills} value={view.settings.category} onChange={(category) => view.change({ category })} />
        <TagFilter counts={view.tagCounts} value={view.settings.tags} onChange={(tags) => view.change({ tags })} />
      </View>
      {view.shown.length > 0 ? (
        <TileGrid
          items={view.shown}
          columns={3}
          query={view.settings}
          renderTile={(piece) => <PieceTile piece={piece} {...behaviorOf(piece)} />}
        />
      ) : (
        nothing
      )}
    </>
  );
};

const styles = StyleSheet.create({
  filters: { gap: space.xs, paddingBottom: space.sm, borderBottomWidth: 1, borderBottomColor: colors.divider },
});

export default ClosetBrowser;
