import { StyleSheet } from 'react-native';

import { space } from '../styles/tokens';
import { RecyclingList, type RecyclingListProps } from './RecyclingList';

// Holding its place would leave a newly saved first item out of sight, above the top edge.
const SCROLL_ANCHORING = { disabled: true };

/** A list within the screen's gutters, which asks for more two screens ahead. */
export function AppList<Item>(props: RecyclingListProps<Item>) {
  return (
    <RecyclingList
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
