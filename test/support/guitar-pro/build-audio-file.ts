import { writeElement } from './gpif-elements';
import type { Tab } from './tab';
import { writeZip } from './write-containers';
import { writeGpif } from './write-gpif';

export const AUDIO_ENTRY_NAME = 'Content/Assets/backing-track';

function writeFields(fields) {
  return Object.entries(fields).map(([tagName, content]) => writeElement(tagName, String(content)));
}

function writeSyncPoint({ barIndex, frameOffset, occurrence = 0, position = 0 }) {
  const value = writeFields({ BarIndex: barIndex, BarOccurrence: occurrence, FrameOffset: frameOffset });
  const fields = writeFields({ Type: 'SyncPoint', Bar: barIndex, Position: position });
  return writeElement('Automation', [...fields, writeElement('Value', value)]);
}

/** Builds a version 8 file with an audio track. Without `audioBytes` the archive lacks the track's entry. */
export function buildGuitarProWithAudio(
  tab: Tab,
  { audioBytes = undefined, syncPoints = [], framePadding = -44_100, isEnabled = true, source = 'Local' } = {},
) {
  const track = writeFields({ Enabled: isEnabled, Source: source, AssetId: 3, FramePadding: framePadding });
  const asset = writeElement('Asset', writeElement('EmbeddedFilePath', AUDIO_ENTRY_NAME), 'id="3"');
  const gpif = writeGpif(tab, 7)
    .replace(/<MasterTrack>[^]*?<Automations>/, (head) => head + syncPoints.map(writeSyncPoint).join(''))
    .replace('</MasterTrack>', (tag) => tag + writeElement('BackingTrack', track) + writeElement('Assets', asset));
  return writeZip(gpif, audioBytes ? { [AUDIO_ENTRY_NAME]: audioBytes } : {});
}
