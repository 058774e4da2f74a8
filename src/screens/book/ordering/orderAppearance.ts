import type { OrderStatus } from '@plumlet/core/api/book';

import type { IconName } from '../../../components/Icon';
import type { Tint } from '../../../styles/colors';

interface OrderAppearance {
  name: string;
  note: string;
  icon: IconName;
  tint: Tint;
}

export const ORDER_APPEARANCE: Record<OrderStatus, OrderAppearance> = {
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
