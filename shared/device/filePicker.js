import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Returns null when the user cancels. On Android, `uri` is a content:// URI. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({
    // File providers label GPX and MBTiles files with arbitrary MIME types.
    type: '*/*',
    // A cached copy of a map package would double its disk use and outlive the import.
    copyToCacheDirectory: false,
  });
  if (canceled) return null;

  const [{ name, size, uri }] = assets;
  const file = new File(uri);
  return { name, sizeBytes: size ?? file.size, uri, readBytes: () => file.bytes() };
}
