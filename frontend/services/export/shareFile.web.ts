import { type MadeFile, mimeTypeOf } from './madeFile';

/** Safari reads the address some time after the click. */
const KEEP_ADDRESS_MS = 60_000;

/** Browsers' share sheets refuse FIT and calendar files, so each is a download. */
export async function shareFile(made: MadeFile): Promise<'offered' | 'downloaded'> {
  const blob = new Blob([made.content as BlobPart], { type: mimeTypeOf(made) });
  const link = document.createElement('a');
  link.href = URL.createObjectURL(blob);
  link.download = made.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), KEEP_ADDRESS_MS);
  return 'downloaded';
}
