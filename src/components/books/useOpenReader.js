import { useNavigation } from '@react-navigation/native';
import { prepareReading } from '../../store/readerSession';

/** Gives a function that opens a downloaded volume: at `page`, or else where it was left. */
export default function useOpenReader() {
  const navigation = useNavigation();
  return (volumeId, page) => {
    prepareReading(volumeId, page);
    navigation.navigate('Reader', { volumeId, page });
  };
}
