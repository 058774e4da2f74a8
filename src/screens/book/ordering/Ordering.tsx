import { codedFiles } from '@plumlet/core/book/neededFiles';
import type { Volume } from '@plumlet/core/book/types';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useAbortableAction } from '../../../hooks/useAbortableAction';
import { useOnMount } from '../../../hooks/useOnMount';
import { placeOrder } from '../../../services/book/bookApi';
import { BookBuild, type BookBuildProps, type GetBuild } from './BookBuild';
import { OrderSummary } from './OrderSummary';
import { PressFiles } from './PressFiles';
import { useOrders } from './useOrders';

interface Props extends Omit<BookBuildProps, 'children'> {
  /** Called as the checkout opens. */
  onLeave: () => void;
  /** What the check found, shown before the parent goes on. */
  children: ReactNode;
}

export function Ordering({ onLeave, children, ...buildProps }: Props) {
  const orders = useOrders();
  const [hasAgreed, setAgreed] = useState(false);
  const { volume, input } = buildProps.previewed;
  const isOnSale = orders.data?.formats.includes(volume.format);

  if (hasAgreed) {
    return (
      <BookBuild {...buildProps}>
        {(getBuild) =>
          isOnSale ? (
            <ToCheckout getBuild={getBuild} journalId={input.journalId} onLeave={onLeave} />
          ) : (
            <PressFiles volume={volume} getBuild={getBuild} />
          )
        }
      </BookBuild>
    );
  }

  return (
    <Loaded query={orders}>
      {({ hasShop }) => (
        <>
          <OrderSummary volume={volume} input={input} />
          {children}
          {isOnSale ? (
            <Notice icon="eye-outline">{whatThePrinterSees(volume)}</Notice>
          ) : (
            <Notice icon="print-outline">{whyNoCheckout(hasShop, volume)}</Notice>
          )}
          <Button
            label={isOnSale ? 'Continue to checkout' : 'Make the press files'}
            onPress={() => setAgreed(true)}
          />
        </>
      )}
    </Loaded>
  );
}

function whatThePrinterSees(volume: Volume): string {
  const codes = codedFiles(volume).length > 0 ? ', with their codes for voices and clips' : '';
  return `The printer will see these pages${codes}, and nothing else from your journal. You choose copies and pay on their own page.`;
}

function whyNoCheckout(hasShop: boolean, { format }: Volume): string {
  const reason = hasShop
    ? `A ${format} can’t be ordered here.`
    : 'There is no print shop to order from here.';
  return `${reason} We can make the press files, free, for you to take to any printer.`;
}

interface CheckoutProps {
  getBuild: GetBuild;
  journalId: string;
  onLeave: () => void;
}

function ToCheckout({ getBuild, journalId, onLeave }: CheckoutProps) {
  const account = useAccount();
  const navigation = useNavigation();
  const open = useAbortableAction(async (signal) => {
    const build = await getBuild(signal);
    if (!build || signal.aborted) return;
    const { id, checkoutUrl } = await placeOrder(account, { buildId: build.id, journalId });
    onLeave();
    if (checkoutUrl) navigation.navigate('Checkout', { orderId: id, url: checkoutUrl });
  });
  useOnMount(open.run);

  return (
    <>
      <ProblemNotice problem={open.problem} />
      <Button label="Open the checkout" busy={open.isBusy} onPress={open.run} />
    </>
  );
}
