// Writes the timer's cue sounds. Run `npx tsx scripts/makeSounds.ts` after changing a note.
import { writeFileSync } from 'node:fs';

const SAMPLE_RATE = 22_050;
const PEAK = 0.9 * 0x7fff;
/** A tone that starts or stops at full level clicks. */
const FADE_SEC = 0.008;

type Note = [hertz: number, seconds: number];

/** Phone speakers are loudest from about 1 kHz up. Work rises and rest falls, to be told apart unseen. */
const CUES: Record<string, Note[]> = {
  count: [[1047, 0.12]],
  work: [
    [1568, 0.12],
    [2093, 0.45],
  ],
  rest: [
    [1319, 0.18],
    [880, 0.35],
  ],
  finish: [
    [1047, 0.15],
    [1319, 0.15],
    [1568, 0.15],
    [2093, 0.5],
  ],
};

function samplesOf([hertz, seconds]: Note): number[] {
  return Array.from({ length: Math.round(seconds * SAMPLE_RATE) }, (_, index) => {
    const time = index / SAMPLE_RATE;
    const level = Math.min(1, time / FADE_SEC, (seconds - time) / FADE_SEC);
    return Math.round(PEAK * level * Math.sin(2 * Math.PI * hertz * time));
  });
}

/** 16-bit mono PCM, which iOS and Android both accept as a notification sound. */
function wavOf(samples: number[]): Buffer {
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16);
  header.writeUInt16LE(1, 20);
  header.writeUInt16LE(1, 22);
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28);
  header.writeUInt16LE(2, 32);
  header.writeUInt16LE(16, 34);
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

for (const [cue, notes] of Object.entries(CUES)) {
  const file = new URL(`../frontend/assets/sounds/cue_${cue}.wav`, import.meta.url);
  writeFileSync(file, wavOf(notes.flatMap(samplesOf)));
}
