import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { isRefusal } from '../../services/api/ApiError.ts';

type Props = { children: ReactNode };

const retry = (failures: number, error: Error): boolean => failures < 2 && !isRefusal(error);

/** A cache of server replies that ends with its subtree. */
const QueryScope = ({ children }: Props): ReactElement => {
  // A mutation made offline fails at once. Paused, it would be sent long after the member had given up on it.
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: { retry }, mutations: { networkMode: 'always' } } }),
  );
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
};

export default QueryScope;
