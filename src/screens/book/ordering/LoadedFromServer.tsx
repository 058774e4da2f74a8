import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { problemText } from '../../../services/problemText';

interface Props<Data> {
  query: UseQueryResult<Data>;
  children: (data: Data) => ReactNode;
}

/** `Loaded` for what only the server knows, so that a failure can say that we are offline. */
export function LoadedFromServer<Data>({ query, children }: Props<Data>) {
  if (!query.isLoadingError) return <Loaded query={query}>{children}</Loaded>;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      message={problemText(query.error)}
      action={{ label: 'Try again', onPress: () => void query.refetch() }}
    />
  );
}
