import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { TopBar } from '../../../components/TopBar';
import { useServices } from '../../../contexts/ServicesContext';
import { useQuickAction } from '../../../hooks/useQuickAction';
import type { ScreenProps } from '../../../navigation/routes';
import { Problem } from '../../../services/problemText';
import { appearanceOf } from './orderAppearance';
import { ShopPage } from './ShopPage';
import { useOrders } from './useOrders';

export function CheckoutScreen({ navigation, route }: ScreenProps<'Checkout'>) {
  const { orderId, url } = route.params;
  const { openUrl } = useServices();
  const [attempt, setAttempt] = useState(1);
  const order = useOrders().data?.orders.find(({ id }) => id === orderId);

  const reload = () => setAttempt(attempt + 1);
  // Some banks confirm in a popup that talks to the shop's page, and only a browser has those.
  const openInBrowser = useQuickAction(() =>
    openUrl(url).catch(() => {
      throw new Problem('No browser would open.');
    }),
  );
  const buttons = (
    <>
      <IconButton icon="open-outline" label="Open in your browser" onPress={openInBrowser} />
      <IconButton icon="refresh-outline" label="Reload" onPress={reload} />
    </>
  );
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
      <Screen bar={<TopBar title="Checkout" right={buttons} />} scrolls={false} footer={done}>
        <ShopPage
          key={attempt}
          url={url}
          onRetry={reload}
          onOpenInBrowser={done ? undefined : openInBrowser}
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
