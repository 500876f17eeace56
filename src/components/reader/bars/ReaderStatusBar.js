import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { usePaper } from '../../../store/readerPreferences';
import { useColors } from '../../../theme';
import { paletteOn } from '../palette';
import { useReader } from '../session';

/** Suits what lies behind it: the top bar, or else the paper. Hiding it would resize the page. */
export default function ReaderStatusBar() {
  const barColors = useColors();
  const paperColors = paletteOn(usePaper());
  const barsShown = useReader((state) => state.barsShown);
  const { isDark } = barsShown ? barColors : paperColors;
  return useIsFocused() ? <StatusBar style={isDark ? 'light' : 'dark'} /> : null;
}
