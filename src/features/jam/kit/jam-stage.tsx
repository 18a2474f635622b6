import { type ReactElement, useMemo, useState } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Glow } from '@/components/ui/glow';
import { ScreenToast } from '@/components/ui/toast';
import { SPACING } from '@/constants/layout';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { constrainPad, type PlacedPad, scalePad } from '@/lib/jam/pad-geometry';

import { JamPads } from './jam-pads';
import { PadHandles } from './pad-handles';
import type { KitEditor } from './use-kit-editor';

type JamStageProps = { editor: KitEditor | null; isEditing: boolean; onLayout: (event: LayoutChangeEvent) => void };

export function JamStage({ editor, isEditing, onLayout }: JamStageProps): ReactElement {
  const colors = useColors();
  return (
    <Card flex={1} padding={0} borderColor={isEditing ? colors.primary : colors.border}>
      <Glow color={isEditing ? colors.primary : colors.lanes.kick} opacity={0.26} x={0.5} y={0.55} radius={0.6} />
      <View onLayout={onLayout} style={{ flex: 1 }}>
        {!isEditing && <ScreenToast style={{ margin: SPACING.xs }} />}
        {editor && <StageContent editor={editor} isEditing={isEditing} />}
      </View>
    </Card>
  );
}

function StageContent({ editor, isEditing }: { editor: KitEditor; isEditing: boolean }): ReactElement {
  const { pads, stage } = editor;
  // Pads under a gesture in progress, by index. They are stored only when the gesture ends.
  const [drafts, setDrafts] = useState<Partial<Record<number, PlacedPad | null>>>({});
  // A gesture that is in progress when editing ends never reports its end.
  if (!isEditing && Object.keys(drafts).length > 0) setDrafts({});
  // Under a toast the kit is scaled, because placing it on a lower stage could select another arrangement.
  const [freeSize, handleLayout] = useMeasuredSize();
  const scale = freeSize ? freeSize.height / stage.height : 1;
  const displayedPads = useMemo(
    () => pads.map((pad, index) => drafts[index] ?? scalePad(pad, stage, scale)),
    [pads, drafts, stage, scale],
  );
  return (
    <View onLayout={handleLayout} style={{ flex: 1 }}>
      <JamPads pads={displayedPads} isPlayable={!isEditing} />
      {isEditing &&
        pads.map((pad, index) => (
          <PadHandles
            key={index}
            pad={pad}
            displayedPad={displayedPads[index]}
            stage={stage}
            isSelected={index === editor.selectedIndex}
            onSelect={() => editor.selectPad(index)}
            onDraft={(draft) => setDrafts((current) => ({ ...current, [index]: draft && constrainPad(draft, stage) }))}
            onCommit={(editedPad) => editor.movePad(index, editedPad)}
          />
        ))}
    </View>
  );
}
