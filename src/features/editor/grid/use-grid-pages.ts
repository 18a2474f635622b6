import { useMemo } from 'react';
import { useShallow } from 'zustand/shallow';

import { getGridPages, type GridColumn } from '@/lib/groove/grid-pages';
import type { Groove, GrooveBar } from '@/lib/groove/groove';

/** Returns the pages of bar `barIndex`. They keep their identity while only notes change. */
export function useGridPages({ bars, meter }: Groove, barIndex: number, capacity: number): GridColumn[][] {
  const selectGrids = useShallow((bar: GrooveBar) => bar.map(({ grid }) => grid));
  const grids = selectGrids(bars[barIndex]);
  return useMemo(() => getGridPages(grids, meter, capacity), [grids, meter, capacity]);
}
