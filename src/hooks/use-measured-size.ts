import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

export type Size = { width: number; height: number };

/** Returns a view's size, which is null before its first layout, and the `onLayout` handler that reports it. */
export function useMeasuredSize(): [Size | null, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size | null>(null);
  const handleLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width === 0 || height === 0) return;
    setSize((previous) => (previous?.width === width && previous.height === height ? previous : { width, height }));
  }, []);
  return [size, handleLayout];
}
