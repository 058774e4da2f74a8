import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppList } from '../../components/AppList';
import { AppText } from '../../components/AppText';
import { EarlierButton } from '../../components/EarlierButton';
import { Row, type RowProps } from '../../components/Row';
import { space } from '../../styles/tokens';

interface Props<Item> {
  /** The heading over the rows, once there are any. */
  title: string;
  items: Item[];
  keyOf: (item: Item) => string;
  rowOf: (item: Item) => RowProps;
  log: { readMore: () => void; showEarlier?: () => void };
  /** Shown above the rows, and scrolls with them. */
  children: ReactNode;
}

export function LogList<Item>({ title, items, keyOf, rowOf, log, children }: Props<Item>) {
  return (
    <AppList
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <Row {...rowOf(item)} />}
      onEndReached={log.readMore}
      ListFooterComponent={log.showEarlier && <EarlierButton onPress={log.showEarlier} />}
      ListHeaderComponent={
        <View style={styles.head}>
          {children}
          {items.length > 0 && <AppText variant="heading">{title}</AppText>}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, paddingTop: space.lg, paddingBottom: space.xs },
});
