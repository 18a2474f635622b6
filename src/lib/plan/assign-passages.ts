import type { AssignmentOfKind, StepReason } from './plan';
import { isReviewDue, type ReviewGrade, sortByUrgency } from './review';
import type { Student, StudentSong } from './student';
import type { PassageReference } from '../passages/passage-reference';
import { countDaysBetween, type DayKey } from '../progress/calendar-days';

/** A song leaves the plan this long after its last passage run, so one that is always skipped does not stay. */
const MAX_SONG_AGE_DAYS = 40;
const MAX_NEW_PASSAGE_COUNT = 2;

const REASONS_BY_GRADE: Record<ReviewGrade, StepReason> = { poor: 'retry', fair: 'polish', clean: 'review' };

type PassageAssignment = AssignmentOfKind<'passage'>;

function isSongActive({ passages }: StudentSong, todayKey: DayKey): boolean {
  return (
    passages.length === 0 ||
    passages.some(({ review }) => review && countDaysBetween(review.dayKey, todayKey) <= MAX_SONG_AGE_DAYS)
  );
}

/** Returns the due passages by urgency, then the hardest unplayed ones of the most recently played songs. */
export function listPassageAssignments({ songs, todayKey }: Student, minutes: number): PassageAssignment[] {
  function assignPassage(song: StudentSong, passage: PassageReference | null, reason: StepReason): PassageAssignment {
    const { itemId, storageKey, partName } = song;
    const reference = passage && { id: passage.id, kind: passage.kind, number: passage.number };
    return { kind: 'passage', itemId, storageKey, partName, passage: reference, reason, minutes };
  }

  const activeSongs = songs.filter((song) => isSongActive(song, todayKey));
  const duePassages = activeSongs.flatMap((song) =>
    song.passages.flatMap(({ review, ...passage }) =>
      review && isReviewDue(review, todayKey) ? { song, passage, review } : [],
    ),
  );
  const newPassages = activeSongs.flatMap((song) =>
    song.passages.length === 0
      ? assignPassage(song, null, 'retry')
      : song.passages.filter(({ review }) => !review).map((passage) => assignPassage(song, passage, 'new')),
  );
  const reviews = sortByUrgency(duePassages, todayKey).map(({ song, passage, review }) =>
    assignPassage(song, passage, REASONS_BY_GRADE[review.grade]),
  );
  return [...reviews, ...newPassages.slice(0, MAX_NEW_PASSAGE_COUNT)];
}
