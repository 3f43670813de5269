import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorMessage } from '../../hooks/useErrorMessage.ts';
import EmptyState from './EmptyState.tsx';
import Loading from './Loading.tsx';

type Props<Data> = {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isPaused'> & { refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Draws a query's data, even stale data, or else says why there is none. */
const QueryState = <Data,>({ query, children }: Props<Data>): ReactNode => {
  const { t } = useTranslation(['errors', 'common']);
  const messageOf = useErrorMessage();

  if (query.data !== undefined) return children(query.data);
  if (query.isPaused) {
    return <EmptyState icon="cloud-off-outline" title={t('offline.title')} message={t('offline.message')} />;
  }
  if (!query.error) return <Loading />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('loadFailed')}
      message={messageOf(query.error)}
      action={{ label: t('common:retry'), onPress: () => query.refetch() }}
    />
  );
};

export default QueryState;
