import { isJudgedNote } from '../engine/accepted-lanes';
import { LANE_IDS, type LaneId } from '../score/lanes';
import type { NoteEvent } from '../score/score';

/** Each lists the lanes that the app plays. The hi-hat pedal is never judged, so the feet have only the kick. */
export const LIMB_PRESETS = {
  everything: [],
  hands: ['kick'],
  feet: LANE_IDS.filter((lane) => lane !== 'kick'),
} as const satisfies Record<string, readonly LaneId[]>;

export type LimbPreset = keyof typeof LIMB_PRESETS;

export function getJudgedLanes(notes: readonly NoteEvent[]): LaneId[] {
  const lanes = new Set(notes.filter(isJudgedNote).map((note) => note.lane));
  return LANE_IDS.filter((lane) => lanes.has(lane));
}

/** Returns the `partLanes` among `requestedLanes`, or none when that would leave the drummer nothing to play. */
export function selectAutomaticLanes(partLanes: readonly LaneId[], requestedLanes: readonly LaneId[]): LaneId[] {
  const automaticLanes = partLanes.filter((lane) => requestedLanes.includes(lane));
  return automaticLanes.length === partLanes.length ? [] : automaticLanes;
}

/** Returns the first preset that gives `automaticLanes` in a part with `partLanes`. */
export function findLimbPreset(
  partLanes: readonly LaneId[],
  automaticLanes: readonly LaneId[],
): LimbPreset | undefined {
  return (Object.keys(LIMB_PRESETS) as LimbPreset[]).find(
    (preset) => selectAutomaticLanes(partLanes, LIMB_PRESETS[preset]).join() === automaticLanes.join(),
  );
}
