import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

export const deviceFileSharing = {
  /** `content` is a Uint8Array. The file stays until sign-out, as Android may read it later. */
  async shareFile({ fileName, mimeType, content }) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType });
  },

  shareText: (message) => Share.share({ message }),

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
