import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { useLocation } from '../../store/location';
import { space } from '../../theme';
import AppText from '../AppText';
import Button from '../Button';
import Card from '../Card';
import LocateButton from './LocateButton';

/** Takes the place from the device. When that fails, Manual Location opens and says why. */
export function UpdatePlaceButton() {
  const navigation = useNavigation();
  const hasPlace = useLocation((state) => state.place !== null);
  const onResult = (failure) => {
    if (failure && navigation.isFocused()) navigation.navigate('ManualLocation', { failure });
  };
  return <LocateButton kind={hasPlace ? 'secondary' : 'primary'} onResult={onResult} />;
}

/** The two ways to set a place. */
export function PlaceButtons() {
  const t = useT();
  const navigation = useNavigation();
  return (
    <View style={styles.buttons}>
      <UpdatePlaceButton />
      <Button
        kind="secondary"
        icon="search-outline"
        label={t('location.enter')}
        onPress={() => navigation.navigate('ManualLocation')}
      />
    </View>
  );
}

/** Stands in for what needs a place, until there is one. */
export function PlacePrompt({ title }) {
  const t = useT();
  return (
    <Card style={styles.prompt}>
      <AppText role="heading" aria-level={2} variant="row" align="center">
        {title}
      </AppText>
      <AppText variant="detail" tone="muted" align="center">
        {t('location.why')}
      </AppText>
      <PlaceButtons />
    </Card>
  );
}

const styles = StyleSheet.create({ buttons: { gap: space.sm }, prompt: { gap: space.md } });
