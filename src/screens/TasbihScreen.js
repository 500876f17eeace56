import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import ChipGroup from '../components/ChipGroup';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import CounterActions from '../components/tasbih/CounterActions';
import CounterDialog from '../components/tasbih/CounterDialog';
import CounterRing from '../components/tasbih/CounterRing';
import { useT } from '../i18n';
import { chooseCounter, useChosenCounter, useTasbih } from '../store/tasbih';
import { lowerToasts, showToast } from '../store/toast';
import { space } from '../theme';
import { counterName, LIMITS } from '../utils/tasbih/counter';

function CounterChips({ counters, chosenId }) {
  const t = useT();
  return (
    <ScrollView
      // A new counter goes first, and a new key scrolls back there in either direction.
      key={counters.length}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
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

export default function TasbihScreen() {
  const t = useT();
  const counters = useTasbih((state) => state.counters);
  const counter = useChosenCounter();
  const [adding, setAdding] = useState(false);
  const add = () =>
    counters.length < LIMITS.counters ? setAdding(true) : showToast(t('tasbih.full', LIMITS));

  // Undo must not lie where a finger counts.
  useFocusEffect(lowerToasts);

  return (
    <Screen
      scroll={false}
      title={t('tasbih.title')}
      actions={<IconButton icon="add" label={t('tasbih.new')} onPress={add} />}
      footer={counter ? <CounterActions counter={counter} /> : null}
    >
      {counter ? (
        // A view that bounces would take a tap that slides a little for a scroll.
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <CounterChips counters={counters} chosenId={counter.id} />
          <CounterRing counter={counter} />
        </ScrollView>
      ) : (
        <EmptyState
          icon="ellipse-outline"
          message={t('tasbih.empty')}
          action={{ label: t('tasbih.new'), onPress: add }}
        />
      )}
      {adding ? <CounterDialog onClose={() => setAdding(false)} /> : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  strip: { flexGrow: 0 },
  stripContent: { flexGrow: 1, justifyContent: 'center', padding: space.md },
  chips: { flexWrap: 'nowrap' },
});
