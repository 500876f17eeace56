import { shelfEntrySchema } from '../utils/downloads/records';
import { createPersistedCollection } from './persistence/stores';

/** The verified volumes by id: `{ book, volume, localPath, indexPath?, savedAt }`. */
export const useShelf = createPersistedCollection({ name: 'shelf', schema: shelfEntrySchema });
