const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

/** Formats a 0..1 ratio, rounding down so that the text never crosses a threshold that `ratio` misses. */
export function formatPercent(ratio: number): string {
  // The epsilon keeps exact ratios such as 0.58 from flooring to 57.
  return `${Math.floor(ratio * 100 + 1e-9)} %`;
}

/** Rounds `value` and groups its digits: "1,200". `Intl.NumberFormat` would load locale data during start-up. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(THOUSANDS_BOUNDARY, ',');
}

/** Formats `durationMs` as minutes and seconds: "3:07". */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.round(durationMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats `count` with a regular English noun: "1 song", "1,200 songs". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export function capitalizeFirstLetter(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a positive integer as "1st", "2nd" or "11th". Hermes has no `Intl.PluralRules`. */
export function formatOrdinal(value: number): string {
  const isTeen = Math.floor(value / 10) % 10 === 1;
  return `${value}${(!isTeen && ['th', 'st', 'nd', 'rd'][value % 10]) || 'th'}`;
}
