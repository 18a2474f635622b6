import { formatCount } from '@/lib/format-text';
import { LANE_IDS } from '@/lib/score/lanes';
import type { KnownKit } from '@/storage/definitions/kits';

export const TRANSPORT_LABELS = { usb: 'USB', bluetooth: 'Bluetooth' } as const;

function countPads({ missingLanes }: KnownKit): number {
  return LANE_IDS.length - missingLanes.length;
}

export function hasCheckedAllPads(kit: KnownKit): boolean {
  return kit.checkedLanes.length >= countPads(kit);
}

/** Returns "8 pads" or "3 of 8 pads". */
export function formatCheckedPads(kit: KnownKit): string {
  const padCount = formatCount(countPads(kit), 'pad');
  return hasCheckedAllPads(kit) ? padCount : `${kit.checkedLanes.length} of ${padCount}`;
}

export function hasAdjustedFilters({ triggerFilters, hihatClosedThreshold }: KnownKit): boolean {
  return Object.keys(triggerFilters).length > 0 || hihatClosedThreshold !== null;
}
