import { XStack, YStack } from '@tamagui/stacks';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useServices } from '@/hooks/use-services';
import { CYMBAL_LANES } from '@/lib/score/lanes';
import { DRUM_VOICES, type DrumVoice, VOICE_LANES } from '@/lib/score/voices';
import { useSettingsStore } from '@/stores/settings-store';

import { getVoiceLabel } from './get-voice-label';
import type { KitEditor } from './use-kit-editor';

const PREVIEW_VELOCITY = 100;
const CYMBAL_VOICES = DRUM_VOICES.filter((voice) => CYMBAL_LANES.includes(VOICE_LANES[voice]));
const VOICE_GROUPS = [
  { title: 'Drums', icon: 'radio-button-on', voices: DRUM_VOICES.filter((voice) => !CYMBAL_VOICES.includes(voice)) },
  { title: 'Cymbals', icon: 'disc', voices: CYMBAL_VOICES },
] as const;

type VoiceSheetProps = {
  editor: KitEditor;
  /** The pad that gets the chosen voice; null adds a pad. */
  padIndex: number | null;
  onClose: () => void;
};

export function VoiceSheet({ editor, padIndex, onClose }: VoiceSheetProps): ReactElement {
  const colors = useColors();
  const { audioOutput } = useServices();
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);

  function chooseVoice(voice: DrumVoice): void {
    if (!hasOwnKitSounds) audioOutput.playDrum(voice, PREVIEW_VELOCITY);
    if (padIndex === null) editor.addPad(voice);
    else editor.setPadVoice(padIndex, voice);
    onClose();
  }

  return (
    <Sheet isOpen onClose={onClose} title={padIndex === null ? 'Add a pad' : 'Pad sound'}>
      <XStack gap={SPACING.sm}>
        {VOICE_GROUPS.map((group) => (
          <YStack key={group.title} flex={1} flexBasis={0}>
            <RowGroup title={group.title}>
              {group.voices.map((voice) => (
                <Row
                  key={voice}
                  title={getVoiceLabel(voice)}
                  leading={<Icon name={group.icon} size={22} color={colors.lanes[VOICE_LANES[voice]]} />}
                  isSelected={padIndex !== null && voice === editor.pads[padIndex].voice}
                  onPress={() => chooseVoice(voice)}
                />
              ))}
            </RowGroup>
          </YStack>
        ))}
      </XStack>
    </Sheet>
  );
}
