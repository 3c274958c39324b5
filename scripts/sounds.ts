// Synthesises the draft room's sounds: `npx tsx scripts/sounds.ts`.
import { writeFileSync } from 'node:fs';

type Note = [startSeconds: number, hertz: number, ringSeconds: number];

const SAMPLE_RATE = 22_050;
const SOUNDS: Record<string, Note[]> = {
  turn: [659, 784, 1047].map((hertz, index) => [index * 0.09, hertz, 0.35]),
  outbid: [587, 440].map((hertz, index) => [index * 0.1, hertz, 0.22]),
  match: [880, 1175, 880, 1175].map((hertz, index) => [index * 0.11, hertz, 0.2]),
};

/** A struck bar: a quick attack, a fading tone, and an overtone that fades sooner. */
function strike([startSeconds, hertz, ringSeconds]: Note, seconds: number): number {
  const age = seconds - startSeconds;
  if (age < 0) return 0;
  const fade = Math.exp((-6 * age) / ringSeconds);
  const phase = 2 * Math.PI * hertz * age;
  return Math.min(1, age / 0.004) * fade * (Math.sin(phase) + 0.3 * fade * Math.sin(4 * phase));
}

function monoWav(samples: Int16Array): Buffer {
  const header = Buffer.from('RIFF....WAVEfmt ....................data....');
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [name, notes] of Object.entries(SOUNDS)) {
  const seconds = Math.max(...notes.map(([start, , ring]) => start + ring));
  const samples = Int16Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, index) => 16_000 * notes.reduce((sum, note) => sum + strike(note, index / SAMPLE_RATE), 0),
  );
  writeFileSync(`app/assets/sounds/${name}.wav`, monoWav(samples));
}
