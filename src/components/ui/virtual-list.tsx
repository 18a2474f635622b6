import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useLayoutEffect, useRef, useState } from 'react';
import { View, type ViewProps } from 'react-native';

/** In points. A list mounts rows up to twice this distance below its viewport. */
const INITIAL_DRAW_DISTANCE = 20;
/** FlashList's default on a device. */
const SCROLLING_DRAW_DISTANCE = 250;

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'drawDistance'> & { ref?: Ref<FlashListRef<Item>> };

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
 * Until it is first scrolled, it mounts little more than its visible rows.
 */
export function VirtualList<Item>({ onScroll, ...props }: VirtualListProps<Item>): ReactElement {
  const [hasScrolled, setHasScrolled] = useState(false);
  return (
    <FlashList
      CellRendererComponent={Cell}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      onScroll={(event) => {
        setHasScrolled(true);
        onScroll?.(event);
      }}
      {...props}
    />
  );
}
