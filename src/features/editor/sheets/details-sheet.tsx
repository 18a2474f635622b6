import type { ReactElement } from 'react';

import { Button } from '@/components/ui/button';
import { Row, SwitchRow } from '@/components/ui/row';
import { RowGroup } from '@/components/ui/row-group';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { type Groove, GROOVE_BPM_RANGE, MAX_INSTRUCTIONS_LENGTH, MAX_TITLE_LENGTH } from '@/lib/groove/groove';

import { editGroove } from '../editor-store';

const GOAL_STEP_BPM = 5;
const DEFAULT_GOAL_INCREASE_BPM = 20;

function setDetail<Field extends 'title' | 'instructions' | 'goalBpm'>(field: Field, value: Groove[Field]): void {
  editGroove((groove) => ({ ...groove, [field]: value }), field);
}

/** Each change goes into the draft at once, so closing the sheet loses no text. */
export function DetailsSheet({
  groove,
  onSave,
  onClose,
}: {
  groove: Groove;
  onSave: () => void;
  onClose: () => void;
}): ReactElement {
  const { isShort } = useWindowLayout();
  const { title, instructions, goalBpm, bpm } = groove;
  const defaultGoalBpm = Math.min(GROOVE_BPM_RANGE.maximum, bpm + DEFAULT_GOAL_INCREASE_BPM);
  const footer = <Button label="Save in My Grooves" icon="checkmark" onPress={onSave} style={{ flex: 1 }} />;
  return (
    <Sheet isOpen title="Title and note" onClose={onClose} footer={footer}>
      <TextField
        label="Title"
        isLabelVisible
        placeholder="Week 1 rock beat"
        icon="musical-notes"
        value={title}
        maxLength={MAX_TITLE_LENGTH}
        autoCapitalize="sentences"
        returnKeyType="done"
        onChangeText={(text) => setDetail('title', text.slice(0, MAX_TITLE_LENGTH))}
      />
      <TextField
        label="Note for the student"
        isLabelVisible
        placeholder="What to listen for"
        multiline={!isShort}
        submitBehavior="blurAndSubmit"
        icon="chatbubble-ellipses"
        value={instructions}
        maxLength={MAX_INSTRUCTIONS_LENGTH}
        autoCapitalize="sentences"
        autoCorrect
        returnKeyType="done"
        onChangeText={(text) => setDetail('instructions', text.replaceAll('\n', ' ').slice(0, MAX_INSTRUCTIONS_LENGTH))}
      />
      <RowGroup footer="The note and the goal appear above the music when the groove is practised.">
        <SwitchRow
          title="Goal tempo"
          icon="flag"
          value={goalBpm !== null}
          onChange={(hasGoal) => setDetail('goalBpm', hasGoal ? defaultGoalBpm : null)}
        />
        {goalBpm !== null && (
          <Row
            title="Goal"
            trailing={
              <Stepper
                label="goal tempo"
                value={goalBpm}
                valueText={`${goalBpm} BPM`}
                step={GOAL_STEP_BPM}
                {...GROOVE_BPM_RANGE}
                onChange={(value) => setDetail('goalBpm', value)}
              />
            }
          />
        )}
      </RowGroup>
    </Sheet>
  );
}
