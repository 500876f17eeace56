import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMode } from '../../../store/readerPreferences';
import CurrentRibbon from './CurrentRibbon';
import { HEAD_HEIGHT } from '../metrics';
import Pages from './Pages';
import { useReader } from '../session';

/** The page's frame. Its size follows the screen alone, never the bars or the keyboard. */
function PageSurface() {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const mode = useMode(useReader((state) => state.stored.book.id));
  return (
    <View style={[styles.surface, { top: top + HEAD_HEIGHT, bottom, left, right }]}>
      <Pages key={mode} mode={mode} />
      <CurrentRibbon />
    </View>
  );
}

export default memo(PageSurface);

const styles = StyleSheet.create({ surface: { position: 'absolute' } });
