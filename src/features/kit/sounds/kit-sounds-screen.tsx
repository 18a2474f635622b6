import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/icon-button';
import { Page } from '@/components/ui/page';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { FORM_MAX_WIDTH } from '@/constants/layout';
import { useServices } from '@/hooks/use-services';
import { START_DELAY_MS } from '@/lib/engine/practice-engine';
import { prepareAudio } from '@/player/session/prepare-audio';
import { useLiveVoices } from '@/player/session/use-live-voices';
import type { AudioOutput } from '@/services/audio/audio-output';

import { KitSoundsRow } from './kit-sounds-row';
import { CableNumber, WiringPicture } from './wiring-picture';

const TEST_CLICKS = ['accent', 'beat', 'beat', 'beat'] as const;
const TEST_CLICK_INTERVAL_MS = 400;

const CABLES = [
  { title: 'Module to this device', subtitle: 'USB or Bluetooth carries your hits.' },
  {
    title: 'Audio out to the module’s aux in',
    subtitle: 'A stereo cable carries the music and the click. The socket may be labelled Mix In.',
  },
  { title: 'Headphones into the module', subtitle: 'You hear your kit and the app together.' },
];

async function playTestSound(audioOutput: AudioOutput): Promise<void> {
  if (!(await prepareAudio(audioOutput, []))) return;
  audioOutput.stopScheduledSounds();
  const startMs = audioOutput.getCurrentTimeMs() + START_DELAY_MS;
  TEST_CLICKS.forEach((kind, index) => audioOutput.scheduleClick(kind, startMs + index * TEST_CLICK_INTERVAL_MS));
}

export function KitSoundsScreen(): ReactElement {
  const { audioOutput } = useServices();
  useLiveVoices();
  return (
    <Page hasBackButton title="Own kit sounds" maxWidth={FORM_MAX_WIDTH}>
      <RowGroup>
        <WiringPicture />
        {CABLES.map((cable, index) => (
          <Row key={cable.title} leading={<CableNumber cableIndex={index} />} {...cable} />
        ))}
      </RowGroup>
      <RowGroup>
        <KitSoundsRow />
        <Row
          icon="musical-note"
          title="Test sound"
          subtitle="Four clicks. If you hear nothing, turn up the module’s aux level."
          trailing={
            <IconButton
              variant="primary"
              label="Play test sound"
              icon="play"
              onPress={() => void playTestSound(audioOutput)}
            />
          }
        />
      </RowGroup>
    </Page>
  );
}
