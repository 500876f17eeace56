import { File, Paths } from 'expo-file-system';

/** Names are relative to the document directory, which iOS moves when the app updates. */
export const fileAt = (name) => new File(Paths.document, name);

export const plainPath = ({ uri }) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
