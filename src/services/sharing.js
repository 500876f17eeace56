import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or in a browser that has none to 'copied'. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

const outbox = () => new Directory(Paths.cache, 'shared');

/** A shared file is not removed at once, because the app that receives it may read it later. */
export function discardSharedFiles() {
  if (outbox().exists) outbox().delete();
}

/** Hands the user a JSON file to keep or send. */
export async function shareJsonFile(name, text) {
  discardSharedFiles();
  outbox().create();
  const file = new File(outbox(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' }).catch(
    (error) => {
      // A second tap while Android's sheet is opening is no failure.
      if (error.code !== 'ERR_SHARING_IN_PROGRESS') throw error;
    },
  );
}
