/** The length of a Universal MIDI Packet, indexed by its message type. */
const WORD_COUNTS = [1, 1, 1, 2, 2, 4, 1, 1, 2, 2, 2, 3, 3, 4, 4, 4];
const MIDI_1_CHANNEL_VOICE = 0x2;
const PROGRAM_CHANGE = 0xc0;
const CHANNEL_PRESSURE = 0xd0;

/** Returns the channel voice messages in `words` as a MIDI 1.0 byte stream. No other message type carries a hit. */
export function unpackUniversalPackets(words: readonly number[]): number[] {
  const bytes: number[] = [];
  let wordIndex = 0;
  while (wordIndex < words.length) {
    const word = words[wordIndex];
    const messageType = word >>> 28;
    wordIndex += WORD_COUNTS[messageType];
    if (messageType !== MIDI_1_CHANNEL_VOICE) continue;

    const status = (word >>> 16) & 0xff;
    const command = status & 0xf0;
    bytes.push(status, (word >>> 8) & 0x7f);
    if (command !== PROGRAM_CHANGE && command !== CHANNEL_PRESSURE) bytes.push(word & 0x7f);
  }
  return bytes;
}
