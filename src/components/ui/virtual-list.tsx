import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, useImperativeHandle, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { Keyboard, View, type ViewProps } from 'react-native';

/** In points. A list mounts rows up to twice this distance below its viewport. */
const INITIAL_DRAW_DISTANCE = 20;
/** FlashList's default on a device. */
const SCROLLING_DRAW_DISTANCE = 250;
/** FlashList lays out every item that it is given. This many overflow any screen. */
const INITIAL_ITEM_COUNT = 100;

type ListHandle<Item> = FlashListRef<Item> | null;

type VirtualListProps<Item> = Omit<FlashListProps<Item>, 'drawDistance'> & {
  ref?: Ref<ListHandle<Item>>;
  /** A change discards the measured layouts, as a new column count requires, and keeps the scroll position. */
  layoutKey?: number;
};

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
 * Until it is first scrolled, it lays out only its first items and mounts little more than the visible ones.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactElement {
  const { ref, layoutKey, data, onScroll, ...listProps } = props;
  const [hasScrolled, setHasScrolled] = useState(false);
  const list = useRef<FlashListRef<Item>>(null);
  useImperativeHandle<ListHandle<Item>, ListHandle<Item>>(ref, () => list.current);
  const initialItems = useMemo(() => data?.slice(0, INITIAL_ITEM_COUNT), [data]);
  const itemCount = data?.length ?? 0;
  // A ratio, because the rows of a grid change with its column count.
  const scrolledRatio = useRef(0);

  function restoreScrollPosition(): void {
    const index = Math.round(scrolledRatio.current * itemCount);
    if (index > 0) void list.current?.scrollToIndex({ index });
  }

  return (
    <FlashList
      key={layoutKey}
      ref={list}
      data={hasScrolled ? data : initialItems}
      onLoad={restoreScrollPosition}
      CellRendererComponent={Cell}
      drawDistance={hasScrolled ? SCROLLING_DRAW_DISTANCE : INITIAL_DRAW_DISTANCE}
      // Only a drag dismisses the keyboard: a search scrolls the list while the user types.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onScroll={(event) => {
        setHasScrolled(true);
        scrolledRatio.current = (list.current?.getFirstVisibleIndex() ?? 0) / itemCount;
        onScroll?.(event);
      }}
      {...listProps}
    />
  );
}
