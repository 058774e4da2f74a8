import type { OrderStatus } from '@plumlet/core/api/book';

import type { IconName } from '../../../components/Icon';
import type { Tint } from '../../../styles/tokens';

export const ORDER_LOOKS: Record<OrderStatus, { name: string; icon: IconName; tint: Tint }> = {
  unpaid: { name: 'Not paid yet', icon: 'bag-handle-outline', tint: 'yellow' },
  abandoned: { name: 'Not ordered', icon: 'bag-handle-outline', tint: 'violet' },
  paid: { name: 'Paid', icon: 'checkmark-circle-outline', tint: 'teal' },
  printing: { name: 'Being printed', icon: 'print-outline', tint: 'teal' },
  shipped: { name: 'Shipped', icon: 'gift-outline', tint: 'teal' },
  cancelled: { name: 'Cancelled', icon: 'close-circle-outline', tint: 'pink' },
};
