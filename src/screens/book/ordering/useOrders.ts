import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../../contexts/AccountContext';
import { fetchOrders } from '../../../services/book/bookApi';

const POLL_MS = 3_000;

/** Kept current while in view, since the shop tells the server and not the phone. */
export function useOrders() {
  const account = useAccount();
  return useQuery({
    queryKey: ['bookOrders'],
    queryFn: () => fetchOrders(account),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data ? POLL_MS : false),
  });
}
