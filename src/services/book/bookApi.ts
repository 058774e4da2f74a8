import type { Build, ListeningLink, Order, OrdersReply } from '@plumlet/core/api/book';

import type { Account } from '../session/account';

export const placeOrder = async ({ api }: Account, build: Build) =>
  (await api.post<Order>('/book/orders', { buildId: build.id })).data;

export const fetchOrders = async ({ api }: Account) =>
  (await api.get<OrdersReply>('/book/orders')).data;

export const fetchLinks = async ({ api }: Account) =>
  (await api.get<{ links: ListeningLink[] }>('/book/links')).data.links;

export const switchLink = ({ api }: Account, id: string, isOn: boolean) =>
  api.put(`/book/links/${id}`, { isOn });
