/** The fingerprints that the starter songs had in format version 1, by their current ones. */
export const FORMER_FINGERPRINTS: ReadonlyMap<string, string> = new Map([
  ['6dd06ca5-44-7346', 'c49e78678f8b93a6'], // Night Drive
  ['2ad1c234-46-803e', '415c414a9bef1bd7'], // Pocket Change
  ['66f33c1e-44-7fb9', '33b398fbc849d36d'], // Iron Sprint
]);
