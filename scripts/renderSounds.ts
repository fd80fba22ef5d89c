import { writeFileSync } from "node:fs";

type Note = { frequencyHz: number; startMs: number; durationMs: number };
/** `harmonicLevels[index]` is the amplitude of harmonic `index + 1`. */
type Sound = { harmonicLevels: number[]; notes: Note[] };

const OUTPUT_DIRECTORY = new URL(
  "../mobile/src/assets/sounds/",
  import.meta.url,
);
const SAMPLE_RATE_HZ = 22_050;
const SAMPLE_BYTES = 2;
const PEAK_AMPLITUDE = 31_000;
const ATTACK_MS = 4;
const RELEASE_MS = 40;

// The sounds differ in rhythm and timbre as well as pitch, so that they stay distinct beside loud music.
const SOUNDS: Record<string, Sound> = {
  success: {
    harmonicLevels: [1, 0.3],
    notes: [
      { frequencyHz: 1319, startMs: 0, durationMs: 100 },
      { frequencyHz: 1976, startMs: 90, durationMs: 180 },
    ],
  },
  warning: {
    harmonicLevels: [1, 0, 0.35],
    notes: [0, 150, 300].map((startMs) => ({
      frequencyHz: 880,
      startMs,
      durationMs: 100,
    })),
  },
  error: {
    harmonicLevels: [0.7, 0.8, 1, 0.8, 0.7, 0.6, 0.5, 0.4],
    notes: [
      { frequencyHz: 311, startMs: 0, durationMs: 180 },
      { frequencyHz: 220, startMs: 180, durationMs: 370 },
    ],
  },
};

function computeSample(
  { harmonicLevels, notes }: Sound,
  timeMs: number,
): number {
  let sample = 0;
  for (const { frequencyHz, startMs, durationMs } of notes) {
    const elapsedMs = timeMs - startMs;
    const gain = Math.max(
      0,
      Math.min(1, elapsedMs / ATTACK_MS, (durationMs - elapsedMs) / RELEASE_MS),
    );
    const phase = (2 * Math.PI * frequencyHz * elapsedMs) / 1000;
    for (const [index, level] of harmonicLevels.entries())
      sample += gain * level * Math.sin((index + 1) * phase);
  }
  return sample;
}

function renderPcm(sound: Sound): Buffer {
  const durationMs = Math.max(
    ...sound.notes.map((note) => note.startMs + note.durationMs),
  );
  const samples = Array.from(
    { length: Math.ceil((durationMs * SAMPLE_RATE_HZ) / 1000) },
    (_, index) => computeSample(sound, (index * 1000) / SAMPLE_RATE_HZ),
  );
  const scale = PEAK_AMPLITUDE / Math.max(...samples.map(Math.abs));
  const pcm = Buffer.alloc(samples.length * SAMPLE_BYTES);
  for (const [index, sample] of samples.entries())
    pcm.writeInt16LE(Math.round(sample * scale), index * SAMPLE_BYTES);
  return pcm;
}

function encodeWav(pcm: Buffer): Buffer {
  const header = Buffer.alloc(44);
  header.write("RIFF", 0);
  header.writeUInt32LE(36 + pcm.length, 4);
  header.write("WAVEfmt ", 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * SAMPLE_BYTES, 28);
  header.writeUInt16LE(SAMPLE_BYTES, 32);
  header.writeUInt16LE(8 * SAMPLE_BYTES, 34);
  header.write("data", 36);
  header.writeUInt32LE(pcm.length, 40);
  return Buffer.concat([header, pcm]);
}

for (const [name, sound] of Object.entries(SOUNDS))
  writeFileSync(
    new URL(`${name}.wav`, OUTPUT_DIRECTORY),
    encodeWav(renderPcm(sound)),
  );
