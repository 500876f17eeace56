import { useNavigation } from '@react-navigation/native';
import { openingOf } from '../../store/readerSession';
import { openPdfAhead } from '../pdf/engine';

/** Gives a function that opens a downloaded volume: at `page`, or else where it was left. */
export default function useOpenReader() {
  const navigation = useNavigation();
  return (volumeId, page) => {
    openPdfAhead(openingOf(volumeId, page));
    navigation.navigate('Reader', { volumeId, page });
  };
}
