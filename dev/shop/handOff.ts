import { createHmac, timingSafeEqual } from 'node:crypto';

// A shop's side of docs/print-shop.md. It shares no code with the server, as a real shop wouldn't.

export interface ShopOrder {
  id: string;
  status: string;
  title: string;
  volume: number;
  volumeCount: number | null;
  format: 'hardcover' | 'softcover';
  pageCount: number;
  trimInches: number;
  spineInches: number;
  files: { interior: string; cover: string } | null;
}

export function handOffWith(plumletUrl: string, secret: string) {
  const sign = (text: string) => createHmac('sha256', secret).update(text).digest('hex');

  function call(method: string, path: string, seconds = Math.floor(Date.now() / 1000)) {
    const authorization = `Plumlet ${seconds}.${sign(`${seconds} ${method} ${path}`)}`;
    return fetch(plumletUrl + path, { method, headers: { authorization } });
  }

  async function callOrThrow(method: string, path: string) {
    const response = await call(method, path);
    if (!response.ok) throw new Error(`Plumlet answered ${response.status}`);
    return response;
  }

  const orderFrom = async (method: string, path: string) =>
    (await (await callOrThrow(method, path)).json()) as ShopOrder;

  return {
    call,
    isGenuine(orderId: string, signature: string) {
      const given = Buffer.from(signature);
      const expected = Buffer.from(sign(`checkout ${orderId}`));
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
    order: (id: string) => orderFrom('GET', `/shop/orders/${id}`),
    file: async (path: string) => Buffer.from(await (await callOrThrow('GET', path)).arrayBuffer()),
    report: (id: string, status: string) => orderFrom('PUT', `/shop/orders/${id}/status/${status}`),
  };
}

export type HandOff = ReturnType<typeof handOffWith>;
