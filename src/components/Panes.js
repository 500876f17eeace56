import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme';
import { useWindowShape } from '../theme/windowShape';

const InPane = createContext(false);

/** `first` above the children, or beside them on a phone held sideways. A pane never splits again. */
export default function Panes({ first, children }) {
  const isNested = use(InPane);
  const isSplit = useWindowShape().isSplit && !isNested;
  const pane = [styles.stack, isSplit && styles.half];
  return (
    <InPane value>
      <View style={isSplit ? styles.split : styles.stack}>
        <View style={pane}>{first}</View>
        <View style={pane}>{children}</View>
      </View>
    </InPane>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.sm },
  split: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
