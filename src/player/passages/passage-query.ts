import type { PassageReference } from '@/lib/passages/passage-reference';

/** The parameters that make the sheet player loop a passage. An id that the part lacks selects its hardest passage. */
export type PassageQuery = { passage?: string; part?: string };

export function formatPassageQuery(passage: PassageReference | null, partName: string | null): string {
  return `passage=${passage?.id ?? 'hardest'}${partName === null ? '' : `&part=${encodeURIComponent(partName)}`}`;
}
