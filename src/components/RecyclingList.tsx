// eslint-disable-next-line no-restricted-imports
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, use, useLayoutEffect, useRef, type Ref } from 'react';
import { View, type ViewProps } from 'react-native';

export type RecyclingListProps<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

const ItemCountContext = createContext({ current: 0 });

/** FlashList, which by itself throws when a row reports its size after the list has shrunk. */
export function RecyclingList<Item>(props: RecyclingListProps<Item>) {
  const itemCountRef = useRef(0);
  useLayoutEffect(() => {
    itemCountRef.current = props.data?.length ?? 0;
  });
  return (
    <ItemCountContext value={itemCountRef}>
      <FlashList CellRendererComponent={Cell} {...props} />
    </ItemCountContext>
  );
}

function Cell({ index, onLayout, ...props }: ViewProps & { index: number }) {
  const itemCountRef = use(ItemCountContext);
  return (
    <View {...props} onLayout={(event) => index < itemCountRef.current && onLayout?.(event)} />
  );
}
