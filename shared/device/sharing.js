import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

/** The receiving app may read a file after the share sheet closes, so the last export is kept. */
export const exportedFiles = {
  async eraseData() {
    const exportDirectory = getExportDirectory();
    if (exportDirectory.exists) exportDirectory.delete();
  },
};

export async function shareFile({ name, mimeType, text }) {
  await exportedFiles.eraseData();
  const file = new File(getExportDirectory(), name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function shareText(text) {
  await Share.share({ message: text });
}
