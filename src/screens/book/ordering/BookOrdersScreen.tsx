import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import type { ScreenProps } from '../../../navigation/routes';
import { OrderCard } from './OrderCard';
import { useOrders } from './useOrders';

export function BookOrdersScreen({ navigation }: ScreenProps<'BookOrders'>) {
  const query = useOrders();
  const empty = (
    <EmptyState
      icon="bag-handle-outline"
      message="When you order a printed book, you can follow it here."
      action={{ label: 'Back to the book', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen bar={<TopBar title="Your orders" />}>
      <Loaded query={query}>
        {({ orders }) =>
          orders.length === 0
            ? empty
            : orders.map((order) => (
                <OrderCard key={order.id} order={order} onDiscarded={() => query.refetch()} />
              ))
        }
      </Loaded>
    </Screen>
  );
}
