import type {FlashListProps, FlashListRef} from '@shopify/flash-list';
import {useEffect, useRef, useState, type RefObject} from 'react';

const NEAR_TOP = 40;

type Anchoring<Item> = Pick<
  FlashListProps<Item>,
  'onScroll' | 'maintainVisibleContentPosition'
> & {
  ref: RefObject<FlashListRef<Item> | null>;
};

/**
 * FlashList props for a live list. At its top, new items push in and are seen.
 * Further down, what the user is reading stays put. A new `filter` starts at the top.
 */
export function useListAnchoring<Item>(filter: string): Anchoring<Item> {
  const ref = useRef<FlashListRef<Item>>(null);
  const [scrolledUnder, setScrolledUnder] = useState<string | null>(null);

  useEffect(
    () => ref.current?.scrollToOffset({offset: 0, animated: false}),
    [filter],
  );

  return {
    ref,
    onScroll: ({nativeEvent}) =>
      setScrolledUnder(nativeEvent.contentOffset.y > NEAR_TOP ? filter : null),
    maintainVisibleContentPosition: {disabled: scrolledUnder !== filter},
  };
}
