/** Plays `durationMs` of the loaded recording at audio time `timeMs`. Positions outside it are silent. */
export type RecordingSpan = { timeMs: number; positionMs: number; durationMs: number };
