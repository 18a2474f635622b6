import { ParseError } from '../parse-error';
import { assertValidBeatCount, type StaffBar, type WrittenBeat, type WrittenStaff } from '../written/written-score';

const MAX_VOICE_COUNT = 64;
/** Durations that do not divide the tick resolution leave floating-point error in their sums. */
const TICK_TOLERANCE = 1e-3;

/** Arranges beats with explicit onsets into voices of consecutive beats, one bar at a time. */
export class StaffBuilder {
  readonly staff: WrittenStaff = [];
  hasNotes = false;

  /** A voice keeps its index in every bar, which lets ties and grace notes cross bar lines. */
  private readonly voiceIndices = new Map<string, number>();
  private bar: StaffBar = [];
  private voiceEndTicks: number[] = [];

  /** A beat that overlaps the previous one of its voice goes into a further voice. */
  addBeat(voiceId: string, onsetTicks: number, beat: WrittenBeat): void {
    const index = this.getVoiceIndex(voiceId);
    const gapTicks = onsetTicks - (this.voiceEndTicks[index] ?? 0);
    if (gapTicks < -TICK_TOLERANCE) return this.addBeat(`${voiceId}+`, onsetTicks, beat);

    while (this.bar.length <= index) this.bar.push([]);
    const voice = this.bar[index];
    if (gapTicks > TICK_TOLERANCE) voice.push({ durationTicks: gapTicks, tremoloSlashCount: 0, notes: [] });
    assertValidBeatCount(voice.push(beat));
    this.voiceEndTicks[index] = onsetTicks + beat.durationTicks;
    this.hasNotes = true;
  }

  /** An empty bar under a bar-repeat mark takes the notes of the bar `repeatDistance` before it. */
  finishBar(repeatDistance: number): void {
    const isCopy = repeatDistance > 0 && this.bar.length === 0;
    this.staff.push(isCopy ? (this.staff.at(-repeatDistance) ?? []) : this.bar);
    this.bar = [];
    this.voiceEndTicks = [];
  }

  private getVoiceIndex(voiceId: string): number {
    const index = this.voiceIndices.get(voiceId) ?? this.voiceIndices.size;
    if (index >= MAX_VOICE_COUNT) throw new ParseError('corrupt', `voiceCount exceeds ${MAX_VOICE_COUNT}`);
    this.voiceIndices.set(voiceId, index);
    return index;
  }
}
