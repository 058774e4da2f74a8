import { LAPSE_REASONS, type Order, type OrderStatus } from '@plumlet/core/api/book';

import type { IconName } from '../../../components/Icon';
import type { Tint } from '../../../styles/colors';

interface OrderAppearance {
  name: string;
  note: string;
  icon: IconName;
  tint: Tint;
}

const BY_STATUS: Record<OrderStatus, OrderAppearance> = {
  unpaid: {
    name: 'Not paid yet',
    note: 'It holds the pages as they were when you began the order.',
    icon: 'bag-handle-outline',
    tint: 'yellow',
  },
  abandoned: {
    name: 'Not ordered',
    note: 'The checkout wasn’t finished. You can order afresh from the book.',
    icon: 'bag-handle-outline',
    tint: 'violet',
  },
  paid: {
    name: 'Paid',
    note: 'The printer has your order.',
    icon: 'checkmark-circle-outline',
    tint: 'teal',
  },
  printing: {
    name: 'Being printed',
    note: 'Your pages are on the press.',
    icon: 'print-outline',
    tint: 'teal',
  },
  shipped: {
    name: 'Shipped',
    note: 'Your book has left the printer.',
    icon: 'gift-outline',
    tint: 'teal',
  },
  cancelled: {
    name: 'Cancelled',
    note: 'If you had paid, ask the shop about a refund.',
    icon: 'close-circle-outline',
    tint: 'pink',
  },
};

export function appearanceOf({ status, lapse }: Order): OrderAppearance {
  if (!lapse) return BY_STATUS[status];
  return {
    ...BY_STATUS.abandoned,
    name: 'Lapsed',
    note: `${LAPSE_REASONS[lapse]} This order won’t be printed, and you can order afresh from the book.`,
  };
}
