import escapeHtml from 'escape-html';

import type { ShopOrder } from './handOff';
import { PRICE_LIST } from './prices';

export const MAX_COPIES = 5;

const POSTAGE = 5;
const BINDINGS = { hardcover: 'Hardcover', softcover: 'Softcover' };

function priceOf({ format, pageCount }: ShopOrder, copies: number): string {
  const { base, perPage } = PRICE_LIST.formats[format];
  return `$${(copies * (base + pageCount * perPage) + POSTAGE).toFixed(2)}`;
}

function descriptionOf(order: ShopOrder): string {
  const { volume, volumeCount, format, trimInches, spineInches, pageCount } = order;
  const part = volumeCount && volumeCount > 1 ? `Volume ${volume} of ${volumeCount}. ` : '';
  return `${part}${BINDINGS[format]}, ${trimInches} in square, ${pageCount} pages, ${spineInches} in spine`;
}

const page = (content: string) => `<!DOCTYPE html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>The Pretend Press</title>
<style>
  * { box-sizing: border-box; font: inherit; }
  body { max-width: 30rem; margin: auto; padding: 20px; background: #FBF8F3; color: #2B2620;
    font: 16px/1.45 system-ui, sans-serif; }
  header { padding-bottom: 12px; border-bottom: 1px solid #D9D0C1; font-size: 14px; }
  h1 { margin: 20px 0 0; font: 600 24px/1.25 Georgia, serif; overflow-wrap: anywhere; }
  p { margin: 6px 0 16px; }
  b, label, button { font-weight: 600; }
  label { display: block; margin-top: 14px; }
  input, select, textarea, button { width: 100%; min-height: 48px; margin-top: 4px; padding: 10px;
    border: 1px solid #8C8170; border-radius: 6px; background: #FFFFFF; }
  button { margin-top: 20px; border: 0; background: #2B2620; color: #FFFFFF; }
  button[name] { margin-top: 10px; background: #ECE5D8; color: inherit; }
</style>
<header><b>The Pretend Press</b><br>For development. Nothing is charged or printed.</header>
${content}
</html>`;

export const messagePage = (heading: string, text: string, more = '') =>
  page(`<h1>${escapeHtml(heading)}</h1><p>${escapeHtml(text)}</p>${more}`);

function checkoutPage(order: ShopOrder): string {
  const options = Array.from({ length: MAX_COPIES }, (_, index) => index + 1).map(
    (copies) => `<option value="${copies}">${copies} for ${priceOf(order, copies)}, with postage`,
  );
  return messagePage(
    order.title,
    descriptionOf(order),
    `<form method="post">
      <label for="copies">Copies</label>
      <select id="copies" name="copies">${options.join('')}</select>
      <label for="name">Name</label>
      <input id="name" name="name" autocomplete="name" required>
      <label for="address">Address</label>
      <textarea id="address" name="address" rows="3" autocomplete="street-address" required></textarea>
      <button>Pretend to pay</button>
    </form>`,
  );
}

const PRINTER_BUTTONS = `<form method="post">
  <button name="status" value="printing">Start printing</button>
  <button name="status" value="shipped">Ship it</button>
  <button name="status" value="cancelled">Cancel the order</button>
</form>`;

export function orderPage(order: ShopOrder): string {
  if (order.status === 'unpaid') return checkoutPage(order);
  const state = `This order is ${order.status}.`;
  if (!order.files) return messagePage(order.title, `${state} Any payment is refunded.`);
  if (order.status === 'shipped') return messagePage(order.title, state);
  return messagePage('Thank you', `${state} From here you can play the printer.`, PRINTER_BUTTONS);
}
