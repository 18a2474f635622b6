import { type ReactElement, useEffect } from 'react';

import { GridCard } from '@/components/ui/grid-card';
import { Notice } from '@/components/ui/notice';
import { Page } from '@/components/ui/page';
import { SectionGrid } from '@/components/ui/section-grid';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useServices } from '@/hooks/use-services';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { scheduleNote } from '@/lib/engine/schedule-sounds';
import {
  buildSymbolScore,
  type DrumSymbol,
  EXTRA_INSTRUMENT_SYMBOLS,
  KIT_SYMBOLS,
  REPEAT_SYMBOLS,
  RHYTHM_SYMBOLS,
  TECHNIQUE_SYMBOLS,
} from '@/lib/lessons/drum-symbols';
import { prepareAudio } from '@/player/session/prepare-audio';
import type { AudioOutput } from '@/services/audio/audio-output';
import { useSettingsStore } from '@/stores/settings-store';

import { SymbolIllustration } from './symbol-illustration';

/** Leaves time for the grace strokes before the first note. */
const START_DELAY_MS = 80;

const SECTIONS: { title: string; items: DrumSymbol[] }[] = [
  { title: 'The kit', items: Object.values(KIT_SYMBOLS) },
  { title: 'More instruments', items: Object.values(EXTRA_INSTRUMENT_SYMBOLS) },
  { title: 'Rhythm', items: Object.values(RHYTHM_SYMBOLS) },
  { title: 'Techniques', items: Object.values(TECHNIQUE_SYMBOLS) },
  { title: 'Repeats', items: Object.values(REPEAT_SYMBOLS) },
];

async function playSymbol(audioOutput: AudioOutput, symbol: DrumSymbol): Promise<void> {
  const { drumParts, backingTracks } = buildSymbolScore(symbol);
  if (!(await prepareAudio(audioOutput, backingTracks))) return;
  audioOutput.stopScheduledSounds();
  const startMs = audioOutput.getCurrentTimeMs() + START_DELAY_MS;
  const { useKitSounds } = useSettingsStore.getState();
  for (const note of drumParts[0].notes) {
    scheduleNote(audioOutput, note, { timeMs: startMs + note.timeMs, rate: 1, useKitSounds });
  }
  audioOutput.setBackingVolumes([]);
  backingTracks.forEach(({ program, notes }, trackIndex) => {
    for (const note of notes)
      audioOutput.scheduleBackingNote({ ...note, timeMs: startMs + note.timeMs, trackIndex, program });
  });
}

export function DrumKeyScreen(): ReactElement {
  const { audioOutput } = useServices();
  const { isWide } = useWindowLayout();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  useEffect(() => () => audioOutput.stopScheduledSounds(), [audioOutput]);

  function renderSymbol(symbol: DrumSymbol): ReactElement {
    return (
      <Touchable
        aria-label={symbol.name}
        accessibilityHint={symbol.description}
        onPress={() => void playSymbol(audioOutput, symbol)}
        style={{ flex: 1 }}
      >
        <GridCard style={{ alignItems: 'center' }}>
          <SymbolIllustration symbol={symbol} height={96} />
          <Text variant="card" align="center">
            {symbol.name}
          </Text>
          <Text variant="caption" isMuted align="center">
            {symbol.description}
          </Text>
        </GridCard>
      </Touchable>
    );
  }

  return (
    <Page title="Drum key" subtitle="Tap a symbol to hear it" hasBackButton isScrollable={false}>
      {hasOwnKitSounds && <Notice message="“Use own kit sounds” is on, so each drum and cymbal plays as a click." />}
      <SectionGrid
        sections={SECTIONS}
        columnCount={isWide ? 4 : 2}
        renderHeader={({ title }) => <SectionTitle title={title} />}
        renderItem={renderSymbol}
      />
    </Page>
  );
}
