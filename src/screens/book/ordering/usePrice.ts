import type { BookFormat } from '@plumlet/core/records/bookDraft';
import { useQuery } from '@tanstack/react-query';
import { useLocales } from 'expo-localization';

import { useAccount } from '../../../contexts/AccountContext';
import { fetchShop } from '../../../services/book/bookApi';
import { priceWordsFor } from '../../../services/book/price';

/** Undefined until the server has answered. Kept, so that a price doesn't blink between tabs. */
export function useShop() {
  const account = useAccount();
  return useQuery({
    queryKey: ['bookShop'],
    queryFn: () => fetchShop(account),
    staleTime: 60_000,
    gcTime: Infinity,
  }).data;
}

/** Null whenever there is no price to show. Nothing waits for one. */
export function usePrice(format: BookFormat, pageCount: number) {
  const shop = useShop();
  const [{ languageTag }] = useLocales();
  return shop ? priceWordsFor(shop, { format, pageCount }, languageTag) : null;
}
