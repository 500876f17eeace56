import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useColors } from '../../../theme';
import BackButton from '../../BackButton';
import CitationButton from './CitationButton';
import CurrentBookmark from './CurrentBookmark';
import ReaderTitle from './ReaderTitle';

export default function TopBar() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const look = {
    backgroundColor: colors.card,
    borderColor: colors.border,
    paddingTop: insets.top,
    paddingLeft: insets.left + space.xs,
    paddingRight: insets.right + space.xs,
  };
  return (
    <View style={[styles.bar, look]}>
      <BackButton />
      <ReaderTitle />
      <CitationButton />
      <CurrentBookmark />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: StyleSheet.hairlineWidth },
});
