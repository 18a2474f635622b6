import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useMemo, useState } from 'react';

import { presentToast } from '@/components/ui/toast-store';
import { useServices } from '@/hooks/use-services';
import { NoMidiDrumsError } from '@/lib/formats/midi/midi-reading';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { useLibraryItem } from '@/stores/library/library-store';
import { rereadItem } from '@/stores/library/refresh-library';
import { useItemScore } from '@/stores/library/use-item-content';

import { ChartSheetScreen } from './chart-sheet-screen';
import { ChooseDrumsScreen } from './choose-drums-screen';
import { describeOmittedNotes } from './drum-reading-group';
import { ScoreSheetPlayer } from './score-sheet-player';
import type { SheetDocument } from './sheet-document';

export function SheetScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useLibraryItem(id)?.kind === 'chart' ? <ChartSheetScreen id={id} /> : <ScoreSheetScreen id={id} />;
}

function ScoreSheetScreen({ id }: { id: string }): ReactElement {
  const state = useItemScore(id);
  const { fileStore } = useServices();
  // A choice has made the file playable, and its library row still reports the error.
  const staleItem = state.status === 'ready' && state.item.parseError ? state.item : null;
  useEffect(() => void (staleItem && rereadItem(fileStore, staleItem)), [fileStore, staleItem]);

  if (state.status === 'failed' && state.item && state.error instanceof NoMidiDrumsError) {
    return <ChooseDrumsScreen item={state.item} reading={state.error.midiReading} />;
  }
  if (state.status !== 'ready') return <ItemStatusScreen state={state} />;
  return <ScoreSheet item={state.item} storageKey={state.storageKey} score={state.content} />;
}

function ScoreSheet({ item, storageKey, score }: SheetDocument): ReactElement {
  const sheet = useMemo(() => ({ item, storageKey, score }), [item, storageKey, score]);
  // Later readings follow a choice in the options, which show the count themselves.
  const [omittedNotesText] = useState(() => describeOmittedNotes(score));
  useEffect(() => void (omittedNotesText && presentToast(omittedNotesText)), [omittedNotesText]);
  return <ScoreSheetPlayer sheet={sheet} />;
}
