/** The key of a note that identifies no General MIDI sound. */
export const NO_KEY = -1;

/** Guitar Pro's own input ids, where the General MIDI note that selects the lane differs from the id. */
const KEY_BY_INPUT_ID: Partial<Record<number, number>> = {
  83: 83, // Jingle bell and bell tree, which Guitar Pro outputs as the ride bell
  84: 84,
  123: 84,
  99: 56, // Low and high cowbell, each with its tip
  100: 56,
  101: 56,
  102: 56,
  103: 56,
  91: 38, // Rim shot
  92: 46, // Half-open hi-hat
  93: 51, // Ride edge
  94: 51, // Choked ride, splash, china, high crash and medium crash
  95: 55,
  96: 52,
  97: 49,
  98: 57,
  114: 43, // Gran cassa
  115: 49, // Piatti
  116: 49,
  126: 59, // Middle and bell of the second ride
  127: 53,
};

/** Input ids of the version 6 drum kit, by element and variation. */
const INPUT_IDS_BY_ELEMENT: Partial<number[][]> = [
  [35], // Kick
  [38, 91, 37], // Snare: hit, rim shot, side stick
  [56], // Cowbells
  [56],
  [56],
  [43], // Toms, low to high
  [45],
  [47],
  [48],
  [50],
  [42, 92, 46], // Hi-hat: closed, half open, open
  [44], // Hi-hat pedal
  [57], // Medium crash
  [49], // High crash
  [55], // Splash
  [51, 93, 53], // Ride: middle, edge, bell
  [52], // China
];

/** Returns the General MIDI note of `inputId`. Only versions 7 and 8 declare an `outputKey`. */
export function getPercussionKey(inputId: number, outputKey = inputId): number {
  return KEY_BY_INPUT_ID[inputId] ?? outputKey;
}

export function getKitElementKey(element: number, variation: number): number {
  const inputIds = INPUT_IDS_BY_ELEMENT[element];
  return inputIds ? getPercussionKey(inputIds[variation] ?? inputIds[0]) : NO_KEY;
}
