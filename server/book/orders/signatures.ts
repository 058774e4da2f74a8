import { createHmac, timingSafeEqual } from 'node:crypto';

import type { FastifyRequest } from 'fastify';

import type { PrintShop } from '../../settings';

const AUTHORIZATION = /^Plumlet (\d{1,12})\.([0-9a-f]{64})$/;
const MAX_CLOCK_DRIFT_SECONDS = 5 * 60;

const signatureOf = ({ secret }: PrintShop, text: string) =>
  createHmac('sha256', secret).update(text).digest();

/** Tells the shop which order this is and that we sent it, and nothing about the parent. */
export function checkoutUrlFor(shop: PrintShop, orderId: string): string {
  const url = new URL(shop.checkoutUrl);
  url.searchParams.set('order', orderId);
  url.searchParams.set('signature', signatureOf(shop, `checkout ${orderId}`).toString('hex'));
  return url.href;
}

export function isSignedBy(shop: PrintShop, { headers, method, url }: FastifyRequest): boolean {
  const [, seconds, signature] = AUTHORIZATION.exec(headers.authorization ?? '') ?? [];
  if (!seconds || !signature) return false;
  const isFresh = Math.abs(Date.now() / 1000 - Number(seconds)) <= MAX_CLOCK_DRIFT_SECONDS;
  const expected = signatureOf(shop, `${seconds} ${method} ${url}`);
  return isFresh && timingSafeEqual(Buffer.from(signature, 'hex'), expected);
}
