import type { Volume } from '@plumlet/core/book/types';

import { Row } from '../../../components/Row';
import { usePrice, useShop } from './usePrice';

/** A row for a card: what the shop asks for a printed copy, if it has said. */
export function Price({ volume: { format, pages } }: { volume: Volume }) {
  const onSale = useShop()?.formats ?? [];
  const price = usePrice(format, pages.length);

  if (onSale.length > 0 && !onSale.includes(format)) {
    return (
      <Row
        icon="pricetag-outline"
        tint="yellow"
        title={`The shop has no ${format}`}
        detail={`Choose the ${onSale.join(' or ')}, or take the free PDF to any printer`}
      />
    );
  }
  if (!price) return null;
  return (
    <Row
      icon="pricetag-outline"
      tint="violet"
      title={`${price.amount} plus postage`}
      detail={`${price.paper}\nArrives in ${price.delivery}`}
    />
  );
}
