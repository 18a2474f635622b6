import { emitKitEvent } from '@/lib/midi/emit-kit-event';
import { KitDecoder, type KitEvent } from '@/lib/midi/kit-decoder';
import type { MidiPacket } from '@/lib/midi/midi-packet';
import { writeLog } from '@/logging/logger';
import type { MidiInput } from '@/services/midi/midi-input';
import { findKitSetup, useKnownKitsStore } from '@/stores/kits/known-kits-store';
import { findDevice, updateDevice, useMidiDevicesStore } from '@/stores/kits/midi-devices-store';

import { inputEvents } from '../input-events';
import { kitEvents } from './kit-events';

/** Decodes each connected device with its own settings and emits the result. Returns the function that stops it. */
export function routePackets(midiInput: MidiInput): () => void {
  const decoders = new Map<string, KitDecoder>();

  function handlePacket(packet: MidiPacket): void {
    const device = findDevice(packet.deviceId);
    const kit = device?.connected ? findKitSetup(useKnownKitsStore.getState(), device) : null;
    if (!kit) return;
    const decoder = decoders.get(packet.deviceId) ?? new KitDecoder();
    decoders.set(packet.deviceId, decoder);
    for (const event of decoder.decodePacket(packet, kit)) {
      // Sound and judgement come first; the rest is diagnostics.
      emitKitEvent(inputEvents, event, kit.latencyMs);
      writeLog(
        event.kind === 'unmapped' ? 'warn' : 'info',
        'midi',
        `${describeEvent(event, packet)} device="${kit.name}"`,
      );
      if (event.kind === 'unmapped') recordUnmappedNote(packet.deviceId, event.note);
      if (event.kind !== 'choke') kitEvents.emit('note', event, kit.name);
    }
  }

  function releaseDecoders(): void {
    for (const deviceId of decoders.keys()) {
      if (!findDevice(deviceId)?.connected) decoders.delete(deviceId);
    }
  }

  const subscriptions = [midiInput.subscribeToPackets(handlePacket), useMidiDevicesStore.subscribe(releaseDecoders)];
  return () => subscriptions.forEach((unsubscribe) => unsubscribe());
}

/** `timestampAgeMs` compares two native times; `clockAgeMs` compares the hit's time with the JavaScript clock. */
function describeEvent(event: KitEvent, { timestampMs, receivedAtMs }: MidiPacket): string {
  if (event.kind === 'choke') return `choke note=${event.note} lane=${event.lane}`;
  const { kind, note, velocity, channel, target } = event;
  const mapping = target ? ` lane=${target.lane} zone=${target.zone}` : '';
  const voice = event.kind === 'hit' ? ` voice=${event.voice}` : '';
  const timestampAgeMs = Math.round(receivedAtMs - timestampMs);
  const ages = `timestampAgeMs=${timestampAgeMs} clockAgeMs=${Math.round(performance.now() - event.timestampMs)}`;
  return `${kind} note=${note} velocity=${velocity} channel=${channel}${mapping}${voice} ${ages}`;
}

function recordUnmappedNote(deviceId: string, note: number): void {
  const unmappedNotes = findDevice(deviceId)?.unmappedNotes ?? [];
  if (unmappedNotes.at(-1) === note) return;
  updateDevice(deviceId, { unmappedNotes: [...unmappedNotes.filter((other) => other !== note), note] });
}
