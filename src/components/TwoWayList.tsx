import { useScrollToTop } from '@react-navigation/native';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';

import { AppList } from './AppList';

interface Props<Item> extends FlashListProps<Item> {
  data: Item[];
  /** The index to open on. Only its first value counts. */
  opensAt: number;
}

/** A tab's list that can open partway down after a jump, and stays put as more loads above. */
export function TwoWayList<Item>({ opensAt, ...props }: Props<Item>) {
  const list = useRef<FlashListRef<Item>>(null);
  useScrollToTop(list);
  const [firstIndex] = useState(Math.max(0, Math.min(opensAt, props.data.length - 1)));
  return (
    <AppList
      ref={list}
      initialScrollIndex={firstIndex || undefined}
      maintainVisibleContentPosition={{ disabled: firstIndex === 0 }}
      onStartReachedThreshold={1}
      {...props}
    />
  );
}
