import type { Order } from '@plumlet/core/api/book';
import { volumeName } from '@plumlet/core/book/pages/titles';
import { toDay } from '@plumlet/core/calendar/days';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Row } from '../../../components/Row';
import { Sheet } from '../../../components/Sheet';
import { useAccount } from '../../../contexts/AccountContext';
import { useFamily } from '../../../contexts/FamilyContext';
import { discardOrder } from '../../../services/book/bookApi';
import { tintRoles } from '../../../styles/colors';
import { space } from '../../../styles/tokens';
import { formatName } from './formatName';
import { appearanceOf } from './orderAppearance';
import { PressFileButton } from './PressFileButton';
import { useWhoseBook } from './useWhoseBook';

function volumeNameOf({ volume, volumeCount }: Order): string {
  if (volumeCount) return volumeName({ number: volume, volumeCount });
  return volume > 1 ? `Volume ${volume}` : '';
}

interface Props {
  order: Order;
  onDiscarded: () => Promise<unknown>;
}

export function OrderCard({ order, onDiscarded }: Props) {
  const account = useAccount();
  const navigation = useNavigation();
  const { dateWords } = useFamily();
  const [sheet, setSheet] = useState<'pages' | 'discard' | null>(null);
  const { id, status, lapse, title, format, pageCount, createdAt, checkoutUrl } = order;
  const { name, note, icon, tint } = appearanceOf(order);
  const whose = useWhoseBook(order.journalId);
  const length = [volumeNameOf(order), `${pageCount} pages`].filter(Boolean).join(' · ');
  const details = [whose, formatName(format), length];
  const isUnpaid = status === 'unpaid';
  const canDiscard = isUnpaid || status === 'abandoned' || Boolean(lapse);
  const close = () => setSheet(null);

  return (
    <Card>
      <View style={styles.head}>
        <AppText variant="eyebrow" color={tintRoles(tint).ink}>
          {name}
        </AppText>
        <AppText variant="caption">{dateWords.fullDate(toDay(new Date(createdAt)))}</AppText>
      </View>
      <Row icon={icon} tint={tint} title={title} detail={details.filter(Boolean).join('\n')} />
      <AppText>{note}</AppText>
      {checkoutUrl && (
        <Button
          tone="soft"
          label="Continue to checkout"
          onPress={() => navigation.navigate('Checkout', { orderId: id, url: checkoutUrl })}
        />
      )}
      {canDiscard && (
        <View style={styles.actions}>
          {isUnpaid && (
            <Button tone="quiet" label="See its pages" onPress={() => setSheet('pages')} />
          )}
          <Button tone="quiet" label="Discard" onPress={() => setSheet('discard')} />
        </View>
      )}
      {sheet === 'pages' && isUnpaid && <PagesSheet order={order} onClose={close} />}
      {sheet === 'discard' && (
        <ConfirmSheet
          title="Discard this order?"
          message="It won’t be printed. Your book stays as it is, and you can order it again."
          confirmLabel="Discard the order"
          onConfirm={() => discardOrder(account, id).then(onDiscarded)}
          onClose={close}
        />
      )}
    </Card>
  );
}

function PagesSheet({ order, onClose }: { order: Order; onClose: () => void }) {
  const { title, volume: number, volumeCount } = order;
  const source = { order, volume: { title, number, volumeCount: volumeCount ?? 1 } };
  return (
    <Sheet title="This order’s pages" onClose={onClose}>
      <AppText>
        These are the two PDFs that the printer gets. Open one in any app that shows PDFs, or save
        it to your files.
      </AppText>
      <PressFileButton getSource={() => source} file="interior" label="Open the pages" />
      <PressFileButton getSource={() => source} file="cover" label="Open the cover" />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
