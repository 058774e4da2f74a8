import { PRICE_LIST } from '../../../dev/shop/prices';
import { priceWordsFor } from './price';

const SHOP = { formats: ['hardcover', 'softcover'], prices: PRICE_LIST };

it.each([
  ['hardcover', 24, '$15.59'],
  ['hardcover', 80, '$27.35'],
  ['softcover', 80, '$18.87'],
])('prices a %s of %d pages at %s', (format, pageCount, amount) => {
  expect(priceWordsFor(SHOP, { format, pageCount }, 'en-US').amount).toBe(amount);
});

it.each([
  ['EUR', 'de-DE', '27,35\u00a0€'],
  ['JPY', 'en-US', '¥27'],
])('writes %s as a phone set to %s does', (currency, languageTag, amount) => {
  const shop = { ...SHOP, prices: { ...PRICE_LIST, currency } };

  const words = priceWordsFor(shop, { format: 'hardcover', pageCount: 80 }, languageTag);

  expect(words.amount).toBe(amount);
});

it('has no price for a format that can’t be ordered', () => {
  const shop = { ...SHOP, formats: ['hardcover'] };

  expect(priceWordsFor(shop, { format: 'softcover', pageCount: 80 }, 'en-US')).toBeNull();
});
