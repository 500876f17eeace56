import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import EmptyState from '../components/EmptyState';
import IconButton from '../components/IconButton';
import Screen from '../components/Screen';
import CounterActions from '../components/tasbih/CounterActions';
import CounterChips from '../components/tasbih/CounterChips';
import CounterDialog from '../components/tasbih/CounterDialog';
import CounterRing from '../components/tasbih/CounterRing';
import { useT } from '../i18n';
import { useChosenCounter, useTasbih } from '../store/tasbih';
import { showToast } from '../store/toast';
import { LIMITS } from '../utils/tasbih/counter';

export default function TasbihScreen() {
  const t = useT();
  const counters = useTasbih((state) => state.counters);
  const counter = useChosenCounter();
  const [adding, setAdding] = useState(false);
  const add = () =>
    counters.length < LIMITS.counters ? setAdding(true) : showToast(t('tasbih.full', LIMITS));

  return (
    <Screen
      scroll={false}
      title={t('tasbih.title')}
      actions={<IconButton icon="add" label={t('tasbih.new')} onPress={add} />}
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
          <CounterActions counter={counter} />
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

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
