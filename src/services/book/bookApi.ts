import type { Order, OrderRequest, OrdersReply, PrintedCode } from '@plumlet/core/api/book';
import type { Crop } from '@plumlet/core/api/bookPages';
import type { ShopReply } from '@plumlet/core/api/shop';

import type { Account } from '../session/account';

export const fetchShop = async ({ api }: Account) => (await api.get<ShopReply>('/book/shop')).data;

export const askForCrops = ({ api }: Account, crops: Crop[]) => api.post('/book/crops', { crops });

export const placeOrder = async ({ api }: Account, request: OrderRequest) =>
  (await api.post<Order>('/book/orders', request)).data;

export const discardOrder = ({ api }: Account, id: string) => api.delete(`/book/orders/${id}`);

export const fetchOrders = async ({ api }: Account) =>
  (await api.get<OrdersReply>('/book/orders')).data;

export const fetchCodes = async ({ api }: Account) =>
  (await api.get<{ links: PrintedCode[] }>('/book/links')).data.links;

export const switchCode = ({ api }: Account, id: string, isOn: boolean) =>
  api.put(`/book/links/${id}`, { isOn });

export const silenceCodes = ({ api }: Account) => api.post('/book/links/silence');
