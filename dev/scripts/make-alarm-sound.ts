// Writes the app's alarm. Run with: npx tsx dev/scripts/make-alarm-sound.ts
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const BEEP_SECONDS = 0.25;
const FADE_SECONDS = 0.01;
/** Hertz for each beep, where a phone's small speaker is loud. 0 is a rest. */
const BEEPS = [1400, 1900, 1400, 1900, 1400, 1900, 0, 0];

function beep(hertz: number): number[] {
  return Array.from({ length: RATE * BEEP_SECONDS }, (_, index) => {
    const time = index / RATE;
    const fade = Math.min(1, time / FADE_SECONDS, (BEEP_SECONDS - time) / FADE_SECONDS);
    const angle = 2 * Math.PI * hertz * time;
    return fade * (Math.sin(angle) + Math.sin(3 * angle) / 3);
  });
}

function integer(bytes: number, value: number): Buffer {
  const buffer = Buffer.alloc(bytes);
  buffer.writeIntLE(value, 0, bytes);
  return buffer;
}

function chunk(name: string, parts: Buffer[]): Buffer {
  const body = Buffer.concat(parts);
  return Buffer.concat([Buffer.from(name), integer(4, body.length), body]);
}

const format = {
  linearPcm: integer(2, 1),
  channels: integer(2, 1),
  samplesPerSecond: integer(4, RATE),
  bytesPerSecond: integer(4, RATE * 2),
  bytesPerSample: integer(2, 2),
  bitsPerSample: integer(2, 16),
};
const samples = BEEPS.flatMap(beep).map((level) => integer(2, Math.round(level * 0x7fff)));

writeFileSync(
  new URL('../../apps/mobile/assets/alarm.wav', import.meta.url),
  chunk('RIFF', [
    Buffer.from('WAVE'),
    chunk('fmt ', Object.values(format)),
    chunk('data', samples),
  ]),
);
