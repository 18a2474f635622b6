import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useMemo } from 'react';

import { ItemStatusScreen } from '@/player/item-status-screen';
import { useLibraryItem } from '@/stores/library/library-store';
import { useItemScore } from '@/stores/library/use-item-content';

import { ChartSheetScreen } from './chart-sheet-screen';
import type { SheetDocument } from './sheet-document';
import { SheetPlayer } from './sheet-player';

export function SheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useLibraryItem(id)?.kind === 'chart' ? <ChartSheetScreen id={id} /> : <ScoreSheetScreen id={id} />;
}

function ScoreSheetScreen({ id }: { id: string }): ReactElement {
  const state = useItemScore(id);
  if (state.status !== 'ready') return <ItemStatusScreen state={state} />;
  return <ScoreSheet item={state.item} storageKey={state.storageKey} score={state.content} />;
}

function ScoreSheet({ item, storageKey, score }: SheetDocument): ReactElement {
  const sheet = useMemo(() => ({ item, storageKey, score }), [item, storageKey, score]);
  return <SheetPlayer sheet={sheet} />;
}
