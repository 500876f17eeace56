import { StyleSheet, View } from 'react-native';
import { column, space } from '../../theme';
import AppText from '../AppText';
import Ornament from '../Ornament';

export default function SurahOpening({ surah }) {
  return (
    <View style={styles.opening}>
      <AppText script="arabic" size={30} tone="accent" align="center">
        {surah.nameArabic}
      </AppText>
      <Ornament />
      {surah.basmala ? (
        <AppText testID="basmala" lang="ar" script="quran" size={24} align="center">
          {surah.basmala}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ opening: { ...column, padding: space.md } });
