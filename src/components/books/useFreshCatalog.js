import { useFocusEffect } from '@react-navigation/native';
import { refreshAgedCatalog } from '../../store/catalog';

/** For a screen that lists books: an app that stays open hears of new ones, and of updates. */
export const useFreshCatalog = () => useFocusEffect(refreshAgedCatalog);
