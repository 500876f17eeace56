import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useLocation } from '../../store/location';
import { space } from '../../theme';
import Button from '../Button';
import LocateButton from './LocateButton';

/** The two ways to set a place. When the device cannot give one, the other way opens. */
export default function PlaceButtons() {
  const t = useT();
  const navigation = useNavigation();
  const place = useLocation((state) => state.place);
  const onResult = (failure) => {
    if (failure && navigation.isFocused()) navigation.navigate('ManualLocation', { failure });
  };
  return (
    <View style={styles.buttons}>
      <LocateButton kind={place ? 'secondary' : 'primary'} onResult={onResult} />
      <Button
        kind="secondary"
        icon="search-outline"
        label={t('location.enter')}
        onPress={() => navigation.navigate('ManualLocation')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm } });
