import { QueryClientProvider, type QueryClient, type QueryFilters } from '@tanstack/react-query';
import { createContext, useEffect, useState, type ReactNode } from 'react';

import { useSyncWhileOpen } from '../hooks/useSyncWhileOpen';
import type { Account } from '../services/session/account';
import type { Topic } from '../services/store/Database';
import { createQueryClient } from './queryClient';
import { useRequiredContext } from './useRequiredContext';

declare module '@tanstack/react-query' {
  interface Register {
    /** A query runs again when the database announces one of its topics. */
    queryMeta: { topics: readonly Topic[] };
  }
}

const AccountContext = createContext<Account | null>(null);

export const useAccount = () => useRequiredContext(AccountContext);

export function AccountProvider({ account, children }: { account: Account; children: ReactNode }) {
  const [queries] = useState(createQueryClient);
  useSyncWhileOpen(account.sync);

  useEffect(
    () => account.database.onChange((topics) => void refresh(queries, topics)),
    [account, queries],
  );

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queries}>{children}</QueryClientProvider>
    </AccountContext>
  );
}

async function refresh(queries: QueryClient, changed: ReadonlySet<Topic>) {
  const affected: QueryFilters = {
    predicate: ({ meta }) => meta?.topics.some((topic) => changed.has(topic)) ?? false,
  };
  // Invalidating alone would let a first read that began before the change stand.
  await queries.cancelQueries(affected);
  await queries.invalidateQueries(affected);
}
