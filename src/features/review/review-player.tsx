import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Notice } from '@/components/ui/notice';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Stepper } from '@/components/ui/stepper';
import { SPACING, TOUCH_TARGET_SIZE } from '@/constants/layout';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { RecordingSettings } from '@/lib/engine/engine-settings';
import { formatPercent } from '@/lib/format-text';
import type { BackingTrack } from '@/lib/score/score';
import { NotationSheet } from '@/player/notation/notation-sheet';
import { PlayerFrame } from '@/player/player-frame';
import { PlayerHeader } from '@/player/player-header';
import { RUDIMENT_TEMPO_SCALE } from '@/player/tools/use-speed-trainer';
import { useActivityLookup } from '@/stores/progress/describe-activity';
import { useSettingsStore } from '@/stores/settings-store';

import { MarkCaption } from './mark-caption';
import { PassTimingCard } from './pass-timing-card';
import { PlayAgainButton } from './play-again-button';
import type { ReviewDocument, ReviewedFile } from './review-document';
import { ReviewTransport } from './review-transport';
import { StarButton } from './star-button';
import { useMarkOverlay } from './use-mark-overlay';
import { type AudiblePart, useReviewSession } from './use-review-session';

const AUDIBLE_PARTS: SegmentOption<AudiblePart>[] = [
  { value: 'mine', label: 'Mine' },
  { value: 'written', label: 'Written' },
];

/** The marks need more room than the notes alone. */
const TABLET_ZOOM = 1.3;
/** For a piece of at most `MAX_SHORT_BAR_COUNT` bars, such as a rudiment, in landscape. */
const SHORT_PIECE_ZOOM = 1.5;
const MAX_SHORT_BAR_COUNT = 2;
/** Keeps the timing plot of a short piece next to its notes in a tall window. */
const SHORT_PIECE_MAX_HEIGHT = 460;
/** Lets the pass and the part share a row of 336 points. */
const PASS_TEXT_WIDTH = 64;

type ReviewPlayerProps = {
  review: ReviewDocument;
  file?: ReviewedFile;
  /** Defaults to those stored in the take. */
  backingTracks?: BackingTrack[];
  recordingSettings?: RecordingSettings;
  notice?: ReactNode;
};

export function ReviewPlayer(props: ReviewPlayerProps): ReactElement {
  const { review, file, recordingSettings, notice } = props;
  const { take, summary } = review;
  const backingTracks = props.backingTracks ?? take.score.backingTracks;
  const barCount = take.score.bars.length;
  const hasSticking = take.score.drumParts[0].notes.some(({ hand }) => hand);
  const { width, height, isTablet, isShort } = useWindowLayout();
  const title = useActivityLookup()(summary.activity)?.title ?? (take.score.title || 'Your take');
  const [audiblePart, setAudiblePart] = useState<AudiblePart>('mine');
  const [acceptsAppDrums, setAcceptsAppDrums] = useState(false);
  const [zoom, setZoom] = useState<number | null>(null);
  const useKitSounds = useSettingsStore((settings) => settings.useKitSounds) && !acceptsAppDrums;
  const { session, passes, pass, selectPass } = useReviewSession({
    take,
    backingTracks,
    recordingSettings,
    audiblePart,
    useKitSounds,
  });
  const { overlay, selectedMark, visibleBars } = useMarkOverlay(pass, barCount, hasSticking);
  const isPortraitPhone = !isTablet && !isShort;
  const isShortPiece = barCount <= MAX_SHORT_BAR_COUNT;
  const tabletZoom = isShortPiece && width > height ? SHORT_PIECE_ZOOM : TABLET_ZOOM;
  const passNumber = passes.indexOf(pass) + 1;
  const subject = passes.length > 1 ? `Pass ${passNumber} of ${passes.length}` : 'Review';

  const partSwitch = (
    <SegmentedControl label="Hear" options={AUDIBLE_PARTS} value={audiblePart} onChange={setAudiblePart} />
  );
  const passStepper = passes.length > 1 && (
    <Stepper
      label="pass"
      value={passNumber}
      valueText={`Pass ${passNumber}`}
      valueWidth={PASS_TEXT_WIDTH}
      minimum={1}
      maximum={passes.length}
      onChange={(value) => selectPass(passes[value - 1])}
    />
  );
  const transport = (
    <ReviewTransport
      session={session}
      tempoScale={summary.activity.kind === 'rudiment' ? RUDIMENT_TEMPO_SCALE : undefined}
      playAgainButton={<PlayAgainButton session={session} review={review} file={file} visibleBars={visibleBars} />}
    />
  );

  return (
    <PlayerFrame>
      <PlayerHeader
        title={title}
        subtitle={`${subject} · ${formatPercent(pass.accuracy)}${isShort ? '' : ' accuracy'}`}
      >
        {isShort && transport}
        {isTablet && partSwitch}
        <StarButton summary={summary} />
      </PlayerHeader>
      {isPortraitPhone && (
        <XStack width="100%" flexWrap="wrap" gap={SPACING.xs}>
          <YStack flexGrow={1}>{partSwitch}</YStack>
          {passStepper}
        </XStack>
      )}
      {notice}
      {useKitSounds && (
        <Notice icon="volume-mute" message="To hear your take, playback needs Stickwork’s drums.">
          <Chip label="Use them here" onPress={() => setAcceptsAppDrums(true)} />
        </Notice>
      )}
      <Card flex={1} maxHeight={isShortPiece ? SHORT_PIECE_MAX_HEIGHT : undefined} padding={0}>
        <XStack
          minHeight={TOUCH_TARGET_SIZE}
          alignItems="center"
          gap={SPACING.sm}
          marginTop={SPACING.xs}
          paddingHorizontal={isTablet ? SPACING.xl : SPACING.md}
        >
          <MarkCaption mark={selectedMark} />
          {!isPortraitPhone && passStepper}
          {isShort && partSwitch}
        </XStack>
        <NotationSheet
          session={session}
          scrollMode="page"
          zoom={zoom ?? (isTablet ? tabletZoom : 1)}
          onZoomChange={setZoom}
          overlay={overlay}
          style={styles.notation}
        />
      </Card>
      {isShortPiece && !isShort && <PassTimingCard pass={pass} grouping={hasSticking ? 'hand' : 'lane'} />}
      {!isShort && transport}
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({ notation: { flex: 1 } });
