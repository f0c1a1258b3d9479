import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Refusal } from '@hyrox/domain/model/origin';
import { v4 as newId } from 'uuid';
import { answerTo } from './previewAnswers';
import { requestOf } from './previewRequest';

async function answerLine(line: string): Promise<object> {
  try {
    return await answerTo(requestOf(line), { userId: '', now: new Date().toISOString(), newId });
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    // A fault of ours must not cost the editor the lines after it.
    console.error(error);
    return { error: `This request could not be answered: ${(error as Error).message}` };
  }
}

async function* answers(input: Readable): AsyncGenerator<string> {
  for await (const text of createInterface({ input, crlfDelay: Infinity })) {
    // Trimming also takes off a byte order mark.
    const line = text.trim();
    if (line) yield `${JSON.stringify(await answerLine(line))}\n`;
  }
}

/** Answers one JSON request a line with one JSON answer a line. */
export async function runPreview(input: Readable, output: Writable): Promise<void> {
  try {
    await pipeline(answers(input), output, { end: false });
  } catch (error) {
    // The reader has seen enough, as with `| head`.
    if ((error as NodeJS.ErrnoException).code !== 'EPIPE') throw error;
  }
}
