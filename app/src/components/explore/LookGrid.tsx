import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { KeptList } from '../../hooks/useKeptList.ts';
import { space } from '../../styles/metrics.ts';
import Loading from '../common/Loading.tsx';
import Notice from '../common/Notice.tsx';
import QueryState from '../common/QueryState.tsx';
import TileGrid from '../common/TileGrid.tsx';

type Props<Item> = {
  query: KeptList<Item>;
  renderTile: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactNode;
};

/** Two endless columns that can be pulled to refresh. */
const LookGrid = <Item extends { id: string }>({ query, renderTile, empty, header }: Props<Item>): ReactElement => {
  const { t } = useTranslation(['explore', 'common']);
  const { height } = useWindowDimensions();
  const [pulled, setPulled] = useState(false);

  const pull = (): void => {
    setPulled(true);
    void query.refresh().finally(() => setPulled(false));
  };
  const retry = query.isFetchNextPageError ? query.loadMore : query.refresh;

  return (
    <>
      {query.isError && query.data && (
        <Notice icon="cloud-alert" message={t('stale')} action={{ label: t('common:retry'), onPress: retry }} />
      )}
      <TileGrid
        items={query.data ?? []}
        columns={2}
        renderTile={renderTile}
        onEndReached={query.loadMore}
        onRefresh={pull}
        refreshing={pulled && !query.isPaused}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={
          <View style={{ minHeight: height * (header ? 0.4 : 0.55) }}>
            <QueryState query={query}>{() => empty}</QueryState>
          </View>
        }
        ListFooterComponent={query.isFetchingNextPage ? <Loading /> : null}
      />
    </>
  );
};

const styles = StyleSheet.create({
  header: { padding: space.md / 2, gap: space.md },
});

export default LookGrid;
