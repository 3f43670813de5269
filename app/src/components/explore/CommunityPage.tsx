import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { isRefusal } from '../../services/api/ApiError.ts';
import DetailHeader from '../common/DetailHeader.tsx';
import MissingPage from '../common/MissingPage.tsx';
import QueryState from '../common/QueryState.tsx';
import Screen from '../common/Screen.tsx';
import OfflineNotice from './OfflineNotice.tsx';

type Props<Data> = {
  query: UseQueryResult<Data>;
  title?: string;
  /** What is said once the server no longer shows it. */
  gone: string;
  menu?: (data: Data) => ReactNode;
  children: (data: Data) => ReactNode;
};

/** The frame of a look's or a member's page. A refusal replaces even what was already on screen. */
const CommunityPage = <Data,>({ query, title, gone, menu, children }: Props<Data>): ReactElement =>
  isRefusal(query.error) ? (
    <MissingPage icon="eye-off-outline" title={gone} />
  ) : (
    <Screen>
      <DetailHeader title={title}>{query.data !== undefined && menu?.(query.data)}</DetailHeader>
      <OfflineNotice />
      <QueryState query={query}>{children}</QueryState>
    </Screen>
  );

export default CommunityPage;
