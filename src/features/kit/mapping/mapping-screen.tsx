import { type ReactElement, useState } from 'react';

import { RowGroup } from '@/components/ui/row-group';
import { useDoubleTapGuard } from '@/hooks/use-double-tap-guard';
import { LANE_IDS, type LaneId } from '@/lib/score/lanes';
import { useLaneFlashes } from '@/player/use-lane-flashes';
import type { KitSetup } from '@/stores/kits/known-kits-store';

import { removeKitNote } from '../edit-kit';
import { KitPage } from '../kit-page';
import { LaneMappingRow } from './lane-mapping-row';
import { LearnSheet } from './learn-sheet';
import { ProfileActions } from './profile-actions';
import { UnmappedNoteNotice } from './unmapped-note-notice';

export function MappingScreen(): ReactElement {
  return <KitPage title="Pad mapping" renderContent={(kit) => <MappingTable kit={kit} />} />;
}

function MappingTable({ kit }: { kit: KitSetup }): ReactElement {
  const [learningLane, setLearningLane] = useState<LaneId | null>(null);
  const { hitLevels } = useLaneFlashes();
  const guardTap = useDoubleTapGuard();
  const { profile } = kit;
  const copyHint = profile.builtIn ? ` Your changes go into a custom copy of ${profile.name}.` : '';
  return (
    <>
      <UnmappedNoteNotice kit={kit} />
      <RowGroup footer={`Learn adds a pad’s note to a lane. Tap a note to remove it.${copyHint}`}>
        {LANE_IDS.map((lane) => (
          <LaneMappingRow
            key={lane}
            kit={kit}
            lane={lane}
            hitLevels={hitLevels}
            onLearn={() => setLearningLane(lane)}
            onRemoveNote={(note) => guardTap(() => removeKitNote(kit.name, note))}
          />
        ))}
      </RowGroup>
      <ProfileActions kit={kit} />
      {learningLane && <LearnSheet kitName={kit.name} lane={learningLane} onClose={() => setLearningLane(null)} />}
    </>
  );
}
