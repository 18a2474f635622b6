import type { PracticeLoop } from '@/lib/practice/weak-bars';

/** What the Results under Review can do, as the review route's `returnsTo` parameter. */
export type ReviewReturn = 'loop' | 'retry';

/** A null `loop` plays the piece again. */
type PlayRequest = { loop: PracticeLoop | null };

let pendingRequest: PlayRequest | null = null;

/** Call before Review closes. The Results under it then carry out `request`. */
export function requestPlay(request: PlayRequest): void {
  pendingRequest = request;
}

export function consumePlayRequest(): PlayRequest | null {
  const request = pendingRequest;
  pendingRequest = null;
  return request;
}
