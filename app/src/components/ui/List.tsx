import {
  FlashList,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import {useLayoutEffect, useRef, type ReactElement, type Ref} from 'react';
import {View, type ViewProps} from 'react-native';

/** A row's size is reported a moment late, and FlashList throws if the row has gone by then. */
function Cell({onLayout, ...cell}: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...cell} onLayout={event => report.current?.(event)} />;
}

export function List<Item>(
  props: FlashListProps<Item> & {ref?: Ref<FlashListRef<Item>>},
): ReactElement {
  return <FlashList {...props} CellRendererComponent={Cell} />;
}
