import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '../styles/tokens';

// Holding its place would leave a newly saved first item out of sight, above the top edge.
const SCROLL_ANCHORING = { disabled: true };

/** A FlashList within the screen's gutters, which asks for more two screens ahead. */
export function AppList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }) {
  return (
    <FlashList
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      onEndReachedThreshold={2}
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
});
