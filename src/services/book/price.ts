import type { ShopReply } from '@plumlet/core/api/shop';
import { countOf } from '@plumlet/core/calendar/wording';
import type { BookFormat } from '@plumlet/core/records/bookDraft';

/** One copy before postage, in words. */
export interface PriceWords {
  amount: string;
  paper: string;
  delivery: string;
}

/** Null unless the shop prints this format, and has said what it costs. */
export function priceWordsFor(
  { formats, prices }: ShopReply,
  { format, pageCount }: { format: BookFormat; pageCount: number },
  languageTag: string,
): PriceWords | null {
  const price = prices?.formats[format];
  if (!price || !formats.includes(format)) return null;
  const { min, max } = price.deliveryDays;
  const money = new Intl.NumberFormat(languageTag, {
    style: 'currency',
    currency: prices.currency,
  });
  return {
    amount: money.format(price.base + price.perPage * pageCount),
    paper: price.paper,
    delivery: min === max ? countOf(max, 'day') : `${min} to ${max} days`,
  };
}
