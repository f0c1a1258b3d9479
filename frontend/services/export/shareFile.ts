import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { type MadeFile, mimeTypeOf } from './madeFile';

/** The other app may read the file after the sheet has closed, so it stays until the next export. */
export async function shareFile(made: MadeFile): Promise<'offered' | 'downloaded'> {
  const folder = new Directory(Paths.cache, 'exports');
  if (folder.exists) folder.delete();
  folder.create();
  const file = new File(folder, made.name);
  file.write(made.content);
  await shareAsync(file.uri, { mimeType: mimeTypeOf(made), dialogTitle: made.name });
  return 'offered';
}
