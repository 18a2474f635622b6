import { type ReactElement, useMemo } from 'react';

import { Notice } from '@/components/ui/notice';
import { buildLesson } from '@/lib/lessons/lessons';
import { findPart } from '@/lib/progress/part-reference';
import { addOtherDrumsTrack } from '@/lib/score/drum-backing';
import { hasSameNotes } from '@/lib/takes/take';
import { ItemStatusScreen } from '@/player/item-status-screen';
import { AudioStatus } from '@/player/recording/audio-status';
import type { SongDocument } from '@/player/recording/song-document';
import { type ScoreFile, useScoreAudio } from '@/player/recording/use-score-audio';
import { useSongAudio } from '@/player/recording/use-song-audio';
import { useSongMix } from '@/player/recording/use-song-mix';
import { useTrackVolumes } from '@/player/use-track-volumes';
import { useItemScore, useItemSong } from '@/stores/library/use-item-content';
import { useFileLookup } from '@/stores/progress/describe-activity';

import type { ReviewDocument, ReviewedFile } from './review-document';
import { ReviewPlayer } from './review-player';

const CHANGED_MESSAGE = 'This piece has changed since this take. You see the notes you played then.';
const MISSING_MESSAGE = 'This piece has changed or left your library, so the take plays without backing.';
const MISSING_RECORDING_MESSAGE = 'The recording has left your library, so the take plays with the metronome.';

type ReviewProps = { review: ReviewDocument };
type FileReviewProps = ReviewProps & { itemId: string };

/** Adds the backing or the recording of the take's library file, unless that file has changed. */
export function AccompaniedReview({ review }: ReviewProps): ReactElement {
  const { activity, fingerprint } = review.summary;
  const findFile = useFileLookup();
  if (activity.kind === 'lesson') return <LessonReview review={review} lessonId={activity.lessonId} />;
  if (!('itemId' in activity)) return <ReviewPlayer review={review} />;
  const item = findFile(activity);
  if (!item) return <UnaccompaniedReview review={review} message={MISSING_MESSAGE} />;
  if (item.fingerprint !== fingerprint)
    return <UnaccompaniedReview review={review} message={`${CHANGED_MESSAGE} It plays without backing.`} />;
  return item.kind === 'chart' ? (
    <SongReview review={review} itemId={item.id} />
  ) : (
    <SheetReview review={review} itemId={item.id} />
  );
}

function LessonReview({ review, lessonId }: ReviewProps & { lessonId: string }): ReactElement {
  const isChanged = useMemo(
    () => !hasSameNotes(review.take, buildLesson(lessonId)?.notation ?? []),
    [review.take, lessonId],
  );
  return <ReviewPlayer review={review} notice={isChanged && <Notice tone="warning" message={CHANGED_MESSAGE} />} />;
}

function UnaccompaniedReview({ review, message }: ReviewProps & { message: string }): ReactElement {
  return <ReviewPlayer review={review} notice={<Notice tone="warning" message={message} />} />;
}

function SheetReview({ review, itemId }: FileReviewProps): ReactElement {
  const state = useItemScore(itemId);
  if (state.status === 'loading') return <ItemStatusScreen state={state} />;
  if (state.status === 'failed') return <UnaccompaniedReview review={review} message={MISSING_MESSAGE} />;
  const { item, storageKey, content: score } = state;
  const { recordingKey } = review.take.score;
  if (recordingKey === undefined) return <BackedReview review={review} file={{ itemId, storageKey, score }} />;
  return <RetimedReview review={review} file={{ item, storageKey, score }} recordingKey={recordingKey} />;
}

/** The take has the timing of the recording that it was played to, which the file's instruments do not follow. */
function RetimedReview(props: ReviewProps & { file: ScoreFile; recordingKey: string }): ReactElement {
  const { review, file, recordingKey } = props;
  const audio = useScoreAudio(file, recordingKey);
  const notice = audio.sourceItem ? (
    <AudioStatus audio={audio} hasMetronomeFallback />
  ) : (
    <Notice tone="warning" message={MISSING_RECORDING_MESSAGE} />
  );
  return (
    <ReviewPlayer
      review={review}
      file={{ itemId: file.item.id, storageKey: file.storageKey, score: file.score }}
      recordingSettings={audio.recordingSettings}
      notice={notice}
    />
  );
}

function BackedReview({ review, file }: ReviewProps & { file: ReviewedFile }): ReactElement {
  const { score, storageKey } = file;
  const { part } = review.summary;
  const { backingTracks } = useMemo(() => addOtherDrumsTrack(score, findPart(score, part)), [score, part]);
  useTrackVolumes(storageKey);
  return <ReviewPlayer review={review} file={file} backingTracks={backingTracks} />;
}

function SongReview({ review, itemId }: FileReviewProps): ReactElement {
  const state = useItemSong(itemId);
  if (state.status === 'loading') return <ItemStatusScreen state={state} />;
  if (state.status === 'failed') return <UnaccompaniedReview review={review} message={MISSING_MESSAGE} />;
  return <RecordingReview review={review} song={state} />;
}

function RecordingReview({ review, song }: ReviewProps & { song: SongDocument }): ReactElement {
  const { item, storageKey, content } = song;
  const { volumes } = useSongMix(storageKey);
  const drumlessVolumes = useMemo(() => ({ ...volumes, drums: 0 }), [volumes]);
  const audio = useSongAudio(song, drumlessVolumes);
  return (
    <ReviewPlayer
      review={review}
      file={{ itemId: item.id, storageKey, score: content.song.score }}
      recordingSettings={audio.recordingSettings}
      notice={<AudioStatus audio={audio} hasMetronomeFallback />}
    />
  );
}
