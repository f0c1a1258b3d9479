import { getDocumentAsync } from 'expo-document-picker';
import { type PickedFile } from './pickedFile';

export async function pickFiles(): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ multiple: true, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) => {
    if (!file) return [];
    const read = async (): Promise<Uint8Array> => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, sizeBytes: file.size, read, discard: () => URL.revokeObjectURL(uri) };
  });
}
