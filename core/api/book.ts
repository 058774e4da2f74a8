import { boolean, object, type InferType } from 'yup';

import type { BookFormat } from '../records/bookDraft';
import { childId, uuid } from '../records/fields';

export const PRESS_FILES = ['interior', 'cover'] as const;
export type PressFile = (typeof PRESS_FILES)[number];

/** The making of one volume's press files. */
export interface Build {
  id: string;
  status: 'building' | 'ready' | 'failed';
  /** From 0 to 1. */
  progress: number;
}

/** Why press files can no longer be downloaded or paid for. */
export const LAPSE_REASONS = {
  // The same words whichever it was, since that is its author's business.
  memory_gone:
    'Something on these pages has since been made private, been deleted or left with its author.',
  left_family: 'These pages are from a garden that you’re no longer in.',
  files_gone: 'The files for these pages are no longer kept.',
};

export type Lapse = keyof typeof LAPSE_REASONS;

export const SHOP_STATUSES = ['paid', 'printing', 'shipped', 'cancelled'] as const;

/** An order only ever moves forward through these. */
export const ORDER_STATUSES = ['unpaid', 'abandoned', ...SHOP_STATUSES] as const;

export type ShopStatus = (typeof SHOP_STATUSES)[number];
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const orderRequestSchema = object({
  buildId: uuid().required(),
  /** Whose book it is. The first child's, if left out. */
  journalId: childId(),
});

export type OrderRequest = InferType<typeof orderRequestSchema>;

export interface Order {
  id: string;
  status: OrderStatus;
  title: string;
  /** Null once the parent is no longer in that journal's family. */
  journalId: string | null;
  volume: number;
  /** Null for an order from before this was kept. */
  volumeCount: number | null;
  format: BookFormat;
  pageCount: number;
  trimInches: number;
  spineInches: number;
  createdAt: string;
  /** Set while the order can be paid for. */
  checkoutUrl: string | null;
  /** Set if the server cancelled the order before it was paid for. */
  lapse: Lapse | null;
}

export interface OrdersReply {
  hasShop: boolean;
  /** Those that the shop prints. */
  formats: BookFormat[];
  orders: Order[];
}

export const linkChangeSchema = object({ isOn: boolean().required() });

/** A voice note or a clip that has a QR code in any of the family's books. */
export interface PrintedCode {
  /** Its file's. */
  id: string;
  kind: 'audio' | 'video';
  durationMs: number;
  /** The picture that a clip prints as. */
  stillId: string | null;
  /** These two are its memory's. */
  title: string;
  occurredAt: string;
  /** When it was first printed. */
  createdAt: string;
  isOn: boolean;
}
