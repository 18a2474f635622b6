/** Bytes from one device. They can hold several messages, or part of one. Times are on the `performance.now()` clock. */
export type MidiPacket = {
  deviceId: string;
  bytes: Iterable<number>;
  /** The driver's time for the bytes. */
  timestampMs: number;
  /** When native code received the bytes, so a JavaScript stall does not affect it. */
  receivedAtMs: number;
};

/** Several Bluetooth connection intervals. An older timestamp comes from a device clock that has drifted. */
const MAX_TIMESTAMP_AGE_MS = 150;
/** A Bluetooth driver can date the first message of a packet at its arrival and the others after it. */
const MAX_TIMESTAMP_LEAD_MS = 50;

/** Returns `timestampMs`, or `receivedAtMs` when the timestamp is implausible. */
export function getPacketTimeMs({ timestampMs, receivedAtMs }: MidiPacket): number {
  const ageMs = receivedAtMs - timestampMs;
  return ageMs >= -MAX_TIMESTAMP_LEAD_MS && ageMs <= MAX_TIMESTAMP_AGE_MS ? timestampMs : receivedAtMs;
}
