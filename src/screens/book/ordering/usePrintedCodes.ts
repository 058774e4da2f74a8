import { useQuery } from '@tanstack/react-query';

import { useAccount } from '../../../contexts/AccountContext';
import { fetchCodes } from '../../../services/book/bookApi';

/** Asked for afresh by each screen, since the other parent may have switched one. */
export function usePrintedCodes() {
  const account = useAccount();
  return useQuery({ queryKey: ['printedCodes'], queryFn: () => fetchCodes(account), staleTime: 0 });
}
