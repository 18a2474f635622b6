import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** From Debian's fluid-soundfont-gm. */
export const FLUID_SOUNDFONT_FILE = '/usr/share/sounds/sf2/FluidR3_GM.sf2';

export type Pcm = { channels: Float32Array[]; sampleRate: number };

export type RenderOptions = { soundfontFile?: string; sampleRate?: number; hasReverb?: boolean };

/** Renders a Standard MIDI File to stereo floating-point PCM with `fluidsynth`. The level is not normalised. */
export function renderMidi(midiBytes: Uint8Array, options: RenderOptions = {}): Pcm {
  const { soundfontFile = FLUID_SOUNDFONT_FILE, sampleRate = 48_000, hasReverb = false } = options;
  // Throws for a missing soundfont, which fluidsynth would replace with its default.
  statSync(soundfontFile);
  const directory = mkdtempSync(path.join(tmpdir(), 'stickwork-'));
  const midiFile = path.join(directory, 'input.mid');
  const outputFile = path.join(directory, 'output.raw');
  try {
    writeFileSync(midiFile, midiBytes);
    execFileSync('fluidsynth', [
      ...['--quiet', '--no-shell', '--no-midi-in', '--gain=1', '--chorus=0', `--reverb=${hasReverb ? 1 : 0}`],
      ...[`--sample-rate=${sampleRate}`, '--audio-file-type=raw', '--audio-file-format=float'],
      ...[`--fast-render=${outputFile}`, soundfontFile, midiFile],
    ]);
    const samples = new Float32Array(new Uint8Array(readFileSync(outputFile)).buffer);
    return { sampleRate, channels: [0, 1].map((channel) => samples.filter((_, index) => index % 2 === channel)) };
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** Encodes `pcm` with `sox`. The extension of `outputFile` selects the format and `formatArguments` configure it. */
export function writeAudioFile({ channels, sampleRate }: Pcm, outputFile: string, formatArguments: string[]): void {
  const channelCount = channels.length;
  const samples = new Float32Array(channels[0].length * channelCount).map(
    (_, index) => channels[index % channelCount][Math.floor(index / channelCount)],
  );
  const inputArguments = ['--type', 'f32', '--rate', `${sampleRate}`, '--channels', `${channelCount}`, '-'];
  execFileSync('sox', ['--no-dither', ...inputArguments, ...formatArguments, outputFile], { input: samples });
}
