import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

type CellProps = ViewProps & { ref: Ref<View>; index: number };

/**
 * Layout events are asynchronous, and FlashList's handler throws for an index that `data` no longer has.
 * This cell passes an event to its current handler, and drops one that arrives after it is unmounted.
 */
function Cell({ onLayout, index: _index, ...props }: CellProps): ReactElement {
  const currentOnLayout = useRef<ViewProps['onLayout']>(undefined);
  useLayoutEffect(() => {
    currentOnLayout.current = onLayout;
    return () => {
      currentOnLayout.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => currentOnLayout.current?.(event)} />;
}

/**
 * A FlashList whose `data` can shrink. Never derive `data` from `useDeferredValue` or a transition: FlashList changes
 * its layouts during render, so a render that React discards leaves them inconsistent with the committed `data`.
 */
export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactElement {
  return <FlashList CellRendererComponent={Cell} {...props} />;
}
