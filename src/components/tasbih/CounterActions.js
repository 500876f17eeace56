import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useT } from '../../i18n';
import { deleteCounter, resetCounter, updateCounter } from '../../store/tasbih';
import { column, space } from '../../theme';
import { useWindowShape } from '../../theme/windowShape';
import { counterName } from '../../utils/tasbih/counter';
import Button from '../Button';
import Card from '../Card';
import ConfirmDialog from '../ConfirmDialog';
import IconButton from '../IconButton';
import SwitchRow from '../SwitchRow';
import CounterDialog from './CounterDialog';

export default function CounterActions({ counter }) {
  const t = useT();
  const [dialog, setDialog] = useState(null);
  const close = () => setDialog(null);
  const { id, count } = counter;
  const { isLow } = useWindowShape();

  return (
    <View style={[styles.actions, isLow && styles.low]}>
      <View style={styles.buttons}>
        <IconButton
          icon="create-outline"
          tone="muted"
          label={t('tasbih.editTitle')}
          onPress={() => setDialog('edit')}
        />
        <Button
          testID="tasbih-reset"
          kind="secondary"
          icon="refresh-outline"
          label={t('tasbih.reset')}
          disabled={count === 0}
          style={styles.reset}
          onPress={() => resetCounter(id)}
        />
        <IconButton
          icon="trash-outline"
          tone="muted"
          label={t('tasbih.delete')}
          onPress={() => setDialog('delete')}
        />
      </View>
      <Card flush style={isLow && styles.beside}>
        <SwitchRow
          title={t('tasbih.vibrate')}
          value={counter.vibrate}
          onChange={(vibrate) => updateCounter(id, { vibrate })}
        />
      </Card>
      {dialog === 'edit' ? <CounterDialog counter={counter} onClose={close} /> : null}
      {dialog === 'delete' ? (
        <ConfirmDialog
          danger
          title={t('tasbih.deleteTitle', { name: counterName(t, counter) })}
          message={t('tasbih.deleteMessage', { count })}
          confirmLabel={t('common.delete')}
          onConfirm={() => deleteCounter(id)}
          onClose={close}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { ...column, padding: space.lg, paddingTop: 0, gap: space.sm },
  low: { flexDirection: 'row', paddingBottom: space.sm },
  beside: { flex: 1 },
  buttons: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.lg },
  reset: { minWidth: 140, flexShrink: 1 },
});
