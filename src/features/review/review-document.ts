import type { Score } from '@/lib/score/score';
import type { Take, TakeSummary } from '@/lib/takes/take';
import type { ReviewReturn } from '@/player/results/review-return';

/** An open take. `returnsTo` is absent unless the take's Results lie under Review. */
export type ReviewDocument = { take: Take; summary: TakeSummary; returnsTo?: ReviewReturn };

/** The library file of a take, while it is as it was when played. */
export type ReviewedFile = { itemId: string; storageKey: string; score: Score };
