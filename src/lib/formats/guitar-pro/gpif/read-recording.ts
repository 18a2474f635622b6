import type { TNode } from 'txml/txml';

import { clamp } from '../../../math';
import type { WrittenRecording, WrittenSyncPoint } from '../../written/written-score';
import { findChild, getChildNumber, getChildren, getChildText, getListItems } from '../../xml/xml-elements';

/** Frame counts use 44.1 kHz, whatever the recording's sample rate. */
const FRAMES_PER_MS = 44.1;

/** The children of the document's root that describe its audio track, by tag name. */
export type RecordingElements = Partial<Record<'MasterTrack' | 'BackingTrack' | 'Assets', TNode>>;

/** Reads the audio track of version 8. Returns undefined when there is none, or it is disabled or online. */
export function readRecording(elements: RecordingElements): WrittenRecording | undefined {
  const backingTrack = elements.BackingTrack;
  if (getChildText(backingTrack, 'Enabled') !== 'true' || getChildText(backingTrack, 'Source') !== 'Local') {
    return undefined;
  }
  const assetId = getChildText(backingTrack, 'AssetId');
  const asset = getChildren(elements.Assets, 'Asset').find(({ attributes }) => attributes.id === assetId);
  const paddingFrameCount = getChildNumber(backingTrack, 'FramePadding') ?? 0;
  const convertFrames = (frameOffset: number): number => (frameOffset - paddingFrameCount) / FRAMES_PER_MS;
  const syncPoints = getListItems(elements.MasterTrack, 'Automation')
    .filter((automation) => getChildText(automation, 'Type') === 'SyncPoint')
    .map((automation): WrittenSyncPoint => {
      const value = findChild(automation, 'Value');
      return {
        writtenIndex: getChildNumber(value, 'BarIndex') ?? 0,
        pass: (getChildNumber(value, 'BarOccurrence') ?? 0) + 1,
        barFraction: clamp(getChildNumber(automation, 'Position') ?? 0, 0, 1),
        recordingMs: convertFrames(getChildNumber(value, 'FrameOffset') ?? 0),
      };
    });
  return { entryName: getChildText(asset, 'EmbeddedFilePath'), startMs: convertFrames(0), syncPoints };
}
