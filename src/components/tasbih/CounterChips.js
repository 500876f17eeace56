import { ScrollView, StyleSheet } from 'react-native';
import { useT } from '../../i18n';
import { chooseCounter } from '../../store/tasbih';
import { space } from '../../theme';
import { counterName } from '../../utils/tasbih/counter';
import ChipGroup from '../ChipGroup';

export default function CounterChips({ counters, chosenId }) {
  const t = useT();
  return (
    <ScrollView
      // A new counter goes first, and a new key scrolls back there in either direction.
      key={counters.length}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <ChipGroup
        label={t('tasbih.counters')}
        options={counters.map((it) => ({ value: it.id, label: counterName(t, it) }))}
        value={chosenId}
        onChange={chooseCounter}
        style={styles.chips}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  chips: { flexWrap: 'nowrap' },
});
