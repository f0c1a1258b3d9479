import { MAX_FILE_BYTES, type Reading, TOO_LARGE } from '@hyrox/domain/files/outing';
import { type PickedFile } from './pickedFile';

const UNREADABLE = 'It could not be opened. Save it to this device, then choose it again.';

export interface ReadingProgress {
  name: string;
  /** From 0 to 1. */
  share: number;
}

/** Reading holds the thread, so the screen gets a turn before each file. */
const letScreenDraw = (): Promise<void> => new Promise((resolve) => setTimeout(resolve));

export async function readFiles(
  files: readonly PickedFile[],
  onProgress: (progress: ReadingProgress) => void,
): Promise<Reading[]> {
  async function readOne({ name, sizeBytes, read }: PickedFile, index: number): Promise<Reading[]> {
    if (sizeBytes > MAX_FILE_BYTES) return [{ fileName: name, outings: [], refusal: TOO_LARGE }];
    const { readFile } = await import('@hyrox/domain/files/watchFiles');
    try {
      return await readFile({ name, bytes: await read() }, (share) => {
        onProgress({ name, share: (index + share) / files.length });
        return letScreenDraw();
      });
    } catch (error) {
      console.warn(error);
      return [{ fileName: name, outings: [], refusal: UNREADABLE }];
    }
  }
  try {
    const readings: Reading[] = [];
    for (const [index, file] of files.entries()) readings.push(...(await readOne(file, index)));
    return readings;
  } finally {
    for (const file of files) file.discard();
  }
}
