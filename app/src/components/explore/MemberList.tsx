import type { PublicMember } from '@pleat/core/api/members';
import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagedQuery } from '../../hooks/usePagedQuery.ts';
import { gutter, space } from '../../styles/metrics.ts';
import QueryState from '../common/QueryState.tsx';

type Props = {
  query: UseQueryResult<PublicMember[]> | PagedQuery<PublicMember>;
  renderRow: (member: PublicMember) => ReactElement;
  empty: ReactElement;
};

const MemberList = ({ query, renderRow, empty }: Props): ReactElement => (
  <QueryState query={query}>
    {(members) =>
      members.length > 0 ? (
        <FlashList
          data={members}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
          onEndReached={'loadMore' in query ? query.loadMore : undefined}
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      ) : (
        empty
      )
    }
  </QueryState>
);

const styles = StyleSheet.create({
  list: { paddingVertical: space.sm },
  row: { paddingHorizontal: gutter, paddingVertical: space.sm },
});

export default MemberList;
