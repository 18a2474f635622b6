import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/chip';
import { useColors } from '@/hooks/use-colors';
import { useMeasuredSize } from '@/hooks/use-measured-size';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { useIsKitConnected } from '@/input/active-kit-store';
import { CountInOverlay } from '@/player/count-in-overlay';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { useLibraryItem } from '@/stores/library/library-store';
import { useSettingsStore } from '@/stores/settings-store';

import { BackingSheet } from './backing/backing-sheet';
import { TrackPanel } from './backing/track-panel';
import { VideoPanel } from './backing/video-panel';
import { useJamLayoutStore, useJamOptionsStore } from './jam-stores';
import { EditBar, type EditSheetName } from './kit/edit-bar';
import { JamStage } from './kit/jam-stage';
import { PresetSheet } from './kit/preset-sheet';
import { useKitEditor } from './kit/use-kit-editor';
import { VoiceSheet } from './kit/voice-sheet';
import { MetronomeBar } from './metronome/metronome-bar';
import { MetronomeSheet } from './metronome/metronome-sheet';
import { useMetronomeSession } from './metronome/use-metronome-session';
import { RecordChip } from './record-chip';
import { useJamRecording } from './use-jam-recording';
import { useJamSession } from './use-jam-session';

export function JamScreen(): ReactElement {
  const colors = useColors();
  const { isTablet, isShort } = useWindowLayout();
  const [isEditing, setIsEditing] = useState(false);
  const [isVideoEnlarged, setIsVideoEnlarged] = useState(false);
  const [openSheet, setOpenSheet] = useState<'backing' | 'metronome' | EditSheetName | null>(null);
  const [stageSize, handleStageLayout] = useMeasuredSize();
  const editor = useKitEditor(stageSize);
  const metronomeSession = useMetronomeSession();
  const recording = useJamRecording(metronomeSession);
  const { isRecording } = recording;

  const backingSource = useJamOptionsStore((options) => options.backingSource);
  const trackId = useJamLayoutStore((layout) => (backingSource === 'audio' ? layout.backingItemId : undefined));
  const videoUrl = useJamLayoutStore((layout) => (backingSource === 'video' ? layout.videoUrl : undefined));
  const track = useLibraryItem(trackId);
  const subtitle = videoUrl ? 'Video' : (track?.title ?? 'Free play');
  useJamSession(videoUrl || track ? backingSource : 'none');
  const hasOwnKitSounds = useSettingsStore((settings) => settings.useKitSounds);
  const isKitConnected = useIsKitConnected();
  // Without a kit, `PlayerFrame` gives the reason.
  const playingHint = hasOwnKitSounds && isKitConnected ? 'Own kit sounds: pads are silent' : subtitle;
  const hasVideo = videoUrl !== undefined;
  const isVideoLarge = hasVideo && isVideoEnlarged && !isEditing;
  const hasRoomForPads = !(isVideoLarge && isShort);

  const openBackingSheet = (): void => setOpenSheet('backing');
  const closeSheet = (): void => setOpenSheet(null);
  const controls =
    isEditing && editor ? (
      <EditBar editor={editor} onOpenSheet={setOpenSheet} />
    ) : (
      <MetronomeBar
        session={metronomeSession}
        onOpenOptions={() => setOpenSheet('metronome')}
        recordChip={<RecordChip recording={recording} />}
      />
    );

  return (
    <PlayerFrame>
      <PlayerHeader
        title={isEditing ? 'Edit kit' : 'Jam'}
        subtitle={isEditing ? 'Drag or tap a pad' : isRecording ? 'Recording' : playingHint}
        omitsToast={hasRoomForPads && !isEditing}
      >
        {!isEditing && recording.canKeepBars && (
          <Chip
            label="Keep that"
            icon={isTablet || hasVideo ? 'bookmark' : undefined}
            isIconOnly={!isTablet && hasVideo}
            onPress={recording.keepLastBars}
          />
        )}
        {isShort && controls}
        {!isEditing && hasVideo && (
          <Chip
            label={isVideoEnlarged ? 'Shrink video' : 'Enlarge video'}
            icon={isVideoEnlarged ? 'contract' : 'expand'}
            isIconOnly
            onPress={() => setIsVideoEnlarged(!isVideoEnlarged)}
          />
        )}
        {!isEditing && !isRecording && (
          <Chip label="Backing" icon="musical-notes" isIconOnly={!isTablet} onPress={openBackingSheet} />
        )}
        {!isRecording && (
          <Chip
            label={isEditing ? 'Done' : 'Edit kit'}
            icon={isEditing ? 'checkmark-circle' : 'move'}
            iconColor={isEditing ? colors.primary : undefined}
            isIconOnly={!isTablet && !isEditing}
            onPress={() => setIsEditing(!isEditing)}
          />
        )}
      </PlayerHeader>
      {trackId !== undefined && <TrackPanel item={track} onChangeTrack={openBackingSheet} />}
      {videoUrl !== undefined && (
        <VideoPanel key={videoUrl} url={videoUrl} isEnlarged={isVideoLarge} onChangeLink={openBackingSheet} />
      )}
      {hasRoomForPads && <JamStage editor={editor} isEditing={isEditing} onLayout={handleStageLayout} />}
      {!isShort && controls}
      <CountInOverlay session={metronomeSession} />

      <BackingSheet isOpen={openSheet === 'backing'} onClose={closeSheet} />
      {openSheet === 'metronome' && <MetronomeSheet onClose={closeSheet} />}
      {editor && openSheet === 'add' && <VoiceSheet editor={editor} padIndex={null} onClose={closeSheet} />}
      {editor && openSheet === 'voice' && (
        <VoiceSheet editor={editor} padIndex={editor.selectedIndex} onClose={closeSheet} />
      )}
      {editor && openSheet === 'presets' && <PresetSheet editor={editor} onClose={closeSheet} />}
    </PlayerFrame>
  );
}
