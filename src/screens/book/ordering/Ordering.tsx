import type { Build } from '@plumlet/core/api/book';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Loaded } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { ProblemNotice } from '../../../components/ProblemNotice';
import { useAccount } from '../../../contexts/AccountContext';
import { useAction } from '../../../hooks/useAction';
import { useOnMount } from '../../../hooks/useOnMount';
import { placeOrder } from '../../../services/book/bookApi';
import { FormatCard } from '../preview/Format';
import { BookBuild, type BookBuildProps } from './BookBuild';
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

  if (hasAgreed) {
    return (
      <BookBuild {...buildProps}>
        {(build, checkStillReady) =>
          orders.data?.hasShop ? (
            <ToCheckout build={build} onLeave={onLeave} />
          ) : (
            <PressFiles volume={volume} build={build} beforeSave={checkStillReady} />
          )
        }
      </BookBuild>
    );
  }

  const hasCodes = volume.pages.some(({ items }) => items.some(({ kind }) => kind === 'code'));
  const codes = hasCodes ? ', with their listening codes' : '';
  return (
    <Loaded query={orders}>
      {({ hasShop }) => (
        <>
          <FormatCard volume={volume} input={input} />
          {children}
          <Notice icon={hasShop ? 'eye-outline' : 'print-outline'}>
            {hasShop
              ? `The printer will see these pages${codes}, and nothing else from your journal. You choose copies and pay on their own page.`
              : 'There is no print shop to order from here. We can make the press files, free, for you to take to any printer.'}
          </Notice>
          <Button
            label={hasShop ? 'Continue to checkout' : 'Make the press files'}
            onPress={() => setAgreed(true)}
          />
        </>
      )}
    </Loaded>
  );
}

function ToCheckout({ build, onLeave }: { build: Build; onLeave: () => void }) {
  const account = useAccount();
  const navigation = useNavigation();
  const open = useAction(async () => {
    const { id, checkoutUrl } = await placeOrder(account, build);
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
