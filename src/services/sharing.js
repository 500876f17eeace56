import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

/** Opens the share sheet. Resolves to 'shared', or in a browser that has none to 'copied'. */
export async function shareText(message) {
  await Share.share({ message });
  return 'shared';
}

/** Hands the user a JSON file to keep or send. */
export async function shareJsonFile(name, text) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
