import type { PriceList } from '@plumlet/core/api/shop';
import { BOOK_FORMATS } from '@plumlet/core/records/bookDraft';
import type { FastifyBaseLogger } from 'fastify';
import { number, object, ref, string } from 'yup';

const TIMEOUT_MS = 3_000;
const MAX_BYTES = 16 * 1024;
const KEPT_MS = { list: 60 * 60_000, failure: 60_000 };

const amount = () => number().min(0).max(100_000_000).required();
const days = () => number().integer().min(1).max(365).required();
const ONE_VISIBLE_LINE = /^[^\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]+$/u;

const formatPriceSchema = object({
  base: amount(),
  perPage: amount(),
  paper: string().trim().max(80).matches(ONE_VISIBLE_LINE).required(),
  deliveryDays: object({ min: days(), max: days().min(ref('min')) }),
}).default(undefined);

const priceListSchema = object({
  currency: string()
    .oneOf(Intl.supportedValuesOf('currency'), '${path} is not an ISO 4217 code')
    .required(),
  formats: object(Object.fromEntries(BOOK_FORMATS.map((name) => [name, formatPriceSchema]))),
});

/**
 * Reads the shop's list, at most once an hour. It is the same for every family, so asking tells the
 * shop nothing. A list that is slow, missing or odd is null.
 */
export function cachedPriceList(url: string | undefined, log: Pick<FastifyBaseLogger, 'warn'>) {
  let list: Promise<PriceList | null> = Promise.resolve(null);
  let expiresAt = 0;

  function giveUp(error: Error) {
    log.warn({ reason: error.message.slice(0, 200) }, 'price list unavailable');
    expiresAt = Date.now() + KEPT_MS.failure;
    return null;
  }

  return () => {
    if (url && Date.now() >= expiresAt) {
      expiresAt = Date.now() + KEPT_MS.list;
      list = fetchPriceList(url).catch(giveUp);
    }
    return list;
  };
}

async function fetchPriceList(url: string): Promise<PriceList> {
  const response = await fetch(url, { redirect: 'error', signal: AbortSignal.timeout(TIMEOUT_MS) });
  if (!response.ok || !response.body) throw new Error(`The shop answered ${response.status}`);
  let bytes = Buffer.alloc(0);
  for await (const chunk of response.body as unknown as AsyncIterable<Uint8Array>) {
    bytes = Buffer.concat([bytes, chunk]);
    if (bytes.length > MAX_BYTES) throw new Error(`The list is over ${MAX_BYTES} bytes`);
  }
  return priceListSchema.validate(JSON.parse(bytes.toString()), { stripUnknown: true });
}
