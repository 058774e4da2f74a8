import type { Order } from '@plumlet/core/api/book';
import { toDay } from '@plumlet/core/calendar/days';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Loaded } from '../../../components/Loaded';
import { Row } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useFamily } from '../../../contexts/FamilyContext';
import type { ScreenProps } from '../../../navigation/routes';
import { tintRoles } from '../../../styles/colors';
import { appearanceOf } from './orderAppearance';
import { useOrders } from './useOrders';

export function BookOrdersScreen({ navigation }: ScreenProps<'BookOrders'>) {
  const empty = (
    <EmptyState
      icon="bag-handle-outline"
      message="When you order a printed book, you can follow it here."
      action={{ label: 'Back to the book', onPress: () => navigation.goBack() }}
    />
  );
  return (
    <Screen bar={<TopBar title="Your orders" />}>
      <Loaded query={useOrders()}>
        {({ orders }) =>
          orders.length > 0 ? orders.map((order) => <OrderCard key={order.id} {...order} />) : empty
        }
      </Loaded>
    </Screen>
  );
}

function OrderCard(order: Order) {
  const { dateWords } = useFamily();
  const { id, title, volume, pageCount, createdAt, checkoutUrl } = order;
  const navigation = useNavigation();
  const { name, note, icon, tint } = appearanceOf(order);
  return (
    <Card>
      <AppText variant="eyebrow" color={tintRoles(tint).ink}>
        {name}
      </AppText>
      <Row
        icon={icon}
        tint={tint}
        title={volume > 1 ? `${title}, volume ${volume}` : title}
        detail={`${pageCount} pages · ${dateWords.fullDate(toDay(new Date(createdAt)))}`}
      />
      <AppText>{note}</AppText>
      {checkoutUrl && (
        <Button
          tone="soft"
          label="Continue to checkout"
          onPress={() => navigation.navigate('Checkout', { orderId: id, url: checkoutUrl })}
        />
      )}
    </Card>
  );
}
