import type { BookFormat } from '../records/bookDraft';

/** What one copy costs before postage, in whole units of the currency: 10.55, not 1055. */
export interface FormatPrice {
  base: number;
  perPage: number;
  /** The shop's own words. */
  paper: string;
  deliveryDays: { min: number; max: number };
}

export interface PriceList {
  /** An ISO 4217 code. */
  currency: string;
  formats: Partial<Record<BookFormat, FormatPrice>>;
}

export interface ShopReply {
  /** Those that can be ordered. Empty with no shop. */
  formats: BookFormat[];
  /** Null unless the shop has a list, and it could be read. */
  prices: PriceList | null;
}
