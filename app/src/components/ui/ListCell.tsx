import {useLayoutEffect, useRef, type ReactElement} from 'react';
import {View, type ViewProps} from 'react-native';

/**
 * The `CellRendererComponent` of a list that can shrink. A row's size is reported
 * a moment late, and FlashList throws if the row has gone by then.
 */
export function ListCell({onLayout, ...cell}: ViewProps): ReactElement {
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => {
      report.current = undefined;
    };
  }, [onLayout]);
  return <View {...cell} onLayout={event => report.current?.(event)} />;
}
