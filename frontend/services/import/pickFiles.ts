import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { type PickedFile } from './pickedFile';

/** Any type can be picked, since phones know none for FIT or TCX. */
export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: true });
  return (assets ?? []).map(({ name, uri }) => {
    const copy = new File(uri);
    return { name, sizeBytes: copy.size, read: () => copy.bytes(), discard: () => copy.delete() };
  });
}
