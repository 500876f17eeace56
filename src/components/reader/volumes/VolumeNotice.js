import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n';
import VolumeRow from '../../downloads/VolumeRow';
import { titleOf } from '../../books/naming';
import EmptyState from '../../EmptyState';
import Screen from '../../Screen';

/** Says why a volume cannot be shown, over the row that downloads or deletes it. */
export default function VolumeNotice({ book, volume, ...notice }) {
  const language = useLanguage();
  return (
    <Screen title={titleOf(book, language)}>
      <View style={styles.notice}>
        <EmptyState testID="reader-notice" {...notice} />
        <VolumeRow book={book} volume={volume} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ notice: { marginVertical: 'auto' } });
