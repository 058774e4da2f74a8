import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import type { ScreenProps } from '../../../navigation/routes';
import { appearanceOf } from './orderAppearance';
import { ShopPage } from './ShopPage';
import { useOrders } from './useOrders';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { orderId, url } = route.params;
  const [attempt, setAttempt] = useState(1);
  const order = useOrders().data?.orders.find(({ id }) => id === orderId);

  const reload = () => setAttempt(attempt + 1);
  const reloadButton = <IconButton icon="refresh-outline" label="Reload" onPress={reload} />;
  const done = order && order.status !== 'unpaid' && (
    <Button label="See your orders" onPress={() => navigation.popTo('BookOrders')} />
  );

  // The shop's page would still offer to take a payment.
  if (order?.lapse) {
    const { icon, note } = appearanceOf(order);
    return (
      <Screen bar={<TopBar title="Checkout" />} footer={done}>
        <EmptyState icon={icon} message={note} />
      </Screen>
    );
  }

  return (
    // An iOS web view makes room for the keyboard by itself.
    <KeyboardAvoidingView
      behavior="padding"
      enabled={Platform.OS === 'android'}
      style={styles.screen}
    >
      <Screen bar={<TopBar title="Checkout" right={reloadButton} />} scrolls={false} footer={done}>
        <ShopPage key={attempt} url={url} onRetry={reload} />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
