import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { useTextWidth } from '../theme/windowShape';
import ListRow from './ListRow';

const TEXT_WIDTH = 120;

/** A `ListRow` with a wide control at its end, which moves below the text at large type. */
export default function ControlRow({ testID, children, ...rowProps }) {
  const flexBasis = useTextWidth(TEXT_WIDTH);
  return (
    <View testID={testID} style={styles.row}>
      <ListRow style={[styles.text, { flexBasis }]} {...rowProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingEnd: space.lg },
  text: { flexGrow: 1, flexShrink: 1, paddingEnd: space.sm },
  control: { flexShrink: 1, marginStart: 'auto', paddingVertical: space.sm },
});
