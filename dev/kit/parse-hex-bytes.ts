/** Returns the bytes of `text`, such as "99 26 64". Characters outside a pair of hexadecimal digits are skipped. */
export function parseHexBytes(text: string): number[] {
  return (text.match(/[0-9a-f]{2}/gi) ?? []).map((digits) => parseInt(digits, 16));
}
